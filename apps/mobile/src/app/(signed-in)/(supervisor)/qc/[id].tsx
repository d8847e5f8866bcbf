export { QcReviewScreen as default } from '../../../../features/qc/qc-review-screen';
