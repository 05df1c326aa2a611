import { serve } from '../workers/serve';
import { findJobs } from './findJobs';

serve(findJobs());
