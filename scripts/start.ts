import { buildWeb, WEB_APP } from './web/build';
import { serve } from './web/serve.mjs';

void serve(WEB_APP, buildWeb);
