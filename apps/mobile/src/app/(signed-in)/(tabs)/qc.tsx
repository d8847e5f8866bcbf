export { QcQueueScreen as default } from '../../../features/qc/qc-queue-screen';
