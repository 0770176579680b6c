import committedDocument from '../../docs/openapi.json';
import { buildOpenApiDocument } from './buildOpenApiDocument';

it('matches docs/openapi.json, which `npm run openapi` writes', async () => {
  expect(await buildOpenApiDocument()).toEqual(committedDocument);
});
