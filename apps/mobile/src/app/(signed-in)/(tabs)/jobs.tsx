export { JobListScreen as default } from '../../../features/jobs/job-list-screen';
