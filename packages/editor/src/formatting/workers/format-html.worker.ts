import { serve } from '../../workers/serve';
import { formatHtml } from '../formatters/html';
import { formatJob } from '../job';

serve(formatJob(formatHtml));
