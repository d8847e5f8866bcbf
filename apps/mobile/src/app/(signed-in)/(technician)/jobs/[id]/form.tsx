export { FormScreen as default } from '../../../../../features/form/form-screen';
