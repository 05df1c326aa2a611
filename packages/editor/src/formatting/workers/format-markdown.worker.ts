import { serve } from '../../workers/serve';
import { formatMarkdown } from '../formatters/markdown';
import { formatJob } from '../job';

serve(formatJob(formatMarkdown));
