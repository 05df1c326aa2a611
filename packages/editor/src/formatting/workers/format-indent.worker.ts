import { serve } from '../../workers/serve';
import { formatC } from '../formatters/c';
import { formatPython } from '../formatters/python';
import { formatJob } from '../job';

serve(formatJob((text, options) => (options.formatter === 'python' ? formatPython : formatC)(text, options)));
