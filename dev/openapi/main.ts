import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { runProgram } from '../../backend/src/commandLine';
import { buildOpenApiDocument } from './buildOpenApiDocument';

runProgram(async () => {
  await writeFile(
    path.join(__dirname, '../../docs/openapi.json'),
    JSON.stringify(await buildOpenApiDocument()),
  );
});
