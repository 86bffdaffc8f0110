import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/openapi-document.ts';

const outputFile = new URL('../openapi.json', import.meta.url);

await writeFile(outputFile, `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`);
