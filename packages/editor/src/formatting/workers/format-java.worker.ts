import { serve } from '../../workers/serve';
import { formatJava } from '../formatters/java';
import { formatJob } from '../job';

serve(formatJob(formatJava));
