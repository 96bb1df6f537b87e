/** Writes the server's OpenAPI document, then the app's API types from it. */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import generateTypes, { astToString } from 'openapi-typescript';

import { captureOutput } from './support/processes';
import { ROOT_DIRECTORY } from './support/project';
import { buildPythonCommand } from './support/python';
import { runScript } from './support/script';

const DOCUMENT_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/api/schema.d.ts';
const TYPES_HEADER = `// Generated from ${DOCUMENT_PATH} by \`npm run api:generate\`. Do not edit.\n\n`;

runScript(async () => {
  const document = await captureOutput(buildPythonCommand('python', ['-m', 'curbline.openapi']));
  await writeFile(path.join(ROOT_DIRECTORY, DOCUMENT_PATH), document);

  // With defaultNonNullable, a request field that has a default would be typed as required.
  const types = await generateTypes(document, { defaultNonNullable: false });
  await writeFile(path.join(ROOT_DIRECTORY, TYPES_PATH), TYPES_HEADER + astToString(types));

  console.log(`Wrote ${DOCUMENT_PATH} and ${TYPES_PATH}.`);
});
