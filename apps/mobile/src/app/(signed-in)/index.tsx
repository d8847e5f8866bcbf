export { Home as default } from '../../features/shell/signed-in-layout';
