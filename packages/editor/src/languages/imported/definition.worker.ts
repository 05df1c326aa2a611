import { serve } from '../../workers/serve';
import { readDefinitions } from './udl';

serve(readDefinitions);
