import path from 'node:path';
import { buildFunctionsBundle, PRODUCTION_FUNCTIONS_ENTRY } from './functionsBundle';

void buildFunctionsBundle(PRODUCTION_FUNCTIONS_ENTRY, path.join(__dirname, '../dist'));
