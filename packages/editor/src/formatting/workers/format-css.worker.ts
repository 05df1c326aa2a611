import { serve } from '../../workers/serve';
import { formatCss } from '../formatters/css';
import { formatJob } from '../job';

serve(formatJob(formatCss));
