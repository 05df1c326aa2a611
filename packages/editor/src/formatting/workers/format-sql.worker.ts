import { serve } from '../../workers/serve';
import { formatSql } from '../formatters/sql';
import { formatJob } from '../job';

serve(formatJob(formatSql));
