import { serve } from '../workers/serve';
import { runFileJob } from './fileJobs';

serve(runFileJob);
