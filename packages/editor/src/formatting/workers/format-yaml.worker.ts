import { serve } from '../../workers/serve';
import { formatYaml } from '../formatters/yaml';
import { formatJob } from '../job';

serve(formatJob(formatYaml));
