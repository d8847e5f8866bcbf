export { StepForm as default } from '../../../../../features/form/step-form';
