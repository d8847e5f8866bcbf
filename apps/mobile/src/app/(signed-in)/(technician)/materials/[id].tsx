export { MaterialsScreen as default } from '../../../../features/materials/materials-screen';
