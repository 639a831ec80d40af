import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createOpenApiDocument } from './openApiDocument';

writeFileSync(
  path.join(__dirname, '../../docs/openapi.json'),
  JSON.stringify(createOpenApiDocument()),
);
