import { serve } from '../../workers/serve';
import { formatXml } from '../formatters/xml';
import { formatJob } from '../job';

serve(formatJob(formatXml));
