import wasm from '@wasm-fmt/gofmt/wasm';
import { initSync } from '@wasm-fmt/gofmt/web';
import { serve } from '../../workers/serve';
import { formatGo } from '../formatters/go';
import { formatJob } from '../job';

initSync(wasm);
serve(formatJob(formatGo));
