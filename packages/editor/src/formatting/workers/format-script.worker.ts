import { serve } from '../../workers/serve';
import { formatJson } from '../formatters/json';
import { formatScript } from '../formatters/script';
import { formatJob } from '../job';

serve(
  formatJob((text, options) => (options.formatter === 'json' ? formatJson : formatScript)(text, options)),
);
