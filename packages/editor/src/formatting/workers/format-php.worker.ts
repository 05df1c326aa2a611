import { serve } from '../../workers/serve';
import { formatPhp } from '../formatters/php';
import { formatJob } from '../job';

serve(formatJob(formatPhp));
