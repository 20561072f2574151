/** Generates the app's API types and input limits from the server's OpenAPI document. */
import { readFile, writeFile } from 'node:fs/promises';

import generateTypes, { astToString } from 'openapi-typescript';

const DOCUMENT_URL = new URL('../server/openapi.json', import.meta.url);
const OUTPUT_DIRECTORY = new URL('../src/api/generated/', import.meta.url);
const HEADER =
  '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

const openApiDocument = JSON.parse(await readFile(DOCUMENT_URL, 'utf8'));
const types = await generateTypes(DOCUMENT_URL, { defaultNonNullable: false });
const limits = JSON.stringify(openApiDocument['x-limits'], null, 2);

await writeFile(
  new URL('schema.ts', OUTPUT_DIRECTORY),
  HEADER + astToString(types),
);
await writeFile(
  new URL('limits.ts', OUTPUT_DIRECTORY),
  `${HEADER}export const LIMITS = ${limits} as const;\n`,
);
