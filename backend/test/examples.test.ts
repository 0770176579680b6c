import { z } from 'zod';
import { buildOpenApiDocument } from '../../dev/openapi/buildOpenApiDocument';
import { OPERATIONS } from '../../dev/openapi/operations';
import { EXAMPLES } from '../../test/support/endpoints/buildExamples';
import {
  listFields,
  sendExample,
} from '../../test/support/endpoints/exampleRequest';
import { seedDriverRecords } from '../../test/support/endpoints/seedDriverRecords';
import { setUpBackendTests } from '../../test/support/setUpBackendTests';

// The other tests of this directory run on EXAMPLES. The first two tests here make
// sure that a new endpoint or field cannot escape them.

const backend = setUpBackendTests();

async function listRegisteredOperations() {
  const { paths } = await buildOpenApiDocument();
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      endpoint: `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    })),
  );
}

function listFieldNames({ parameters = [], requestBody }) {
  const [content] = Object.values(requestBody?.content ?? {});
  return [
    ...parameters.map(parameter => parameter.name),
    ...Object.keys(content?.schema.properties ?? {}),
  ];
}

it('has an example for every registered endpoint', async () => {
  const operations = await listRegisteredOperations();

  expect(new Set(EXAMPLES.map(({ endpoint }) => endpoint))).toEqual(
    new Set(operations.map(({ endpoint }) => endpoint)),
  );
});

it('has an example for every field', async () => {
  const coveredFields = EXAMPLES.flatMap(example =>
    listFields(example).map(({ name }) => `${example.endpoint} ${name}`),
  );

  const registeredFields = (await listRegisteredOperations()).flatMap(
    operation =>
      listFieldNames(operation).map(name => `${operation.endpoint} ${name}`),
  );

  expect(
    registeredFields.filter(field => !coveredFields.includes(field)),
  ).toEqual([]);
});

it.each(
  EXAMPLES.filter(
    ({ endpoint }) => OPERATIONS[endpoint].result instanceof z.ZodType,
  ),
)(
  '$endpoint answers with its documented body',
  async ({ endpoint, buildRequest }) => {
    const driver = await seedDriverRecords(backend, backend.fleet);

    const { text } = await sendExample(
      backend.url,
      driver.sessionToken,
      buildRequest(driver),
    );

    expect(
      OPERATIONS[endpoint].result.safeParse(JSON.parse(text || 'null')).error,
    ).toBeUndefined();
  },
);

it.each(EXAMPLES.filter(({ endpoint }) => !/^GET |\/auth\//.test(endpoint)))(
  '$endpoint answers concurrent replays alike',
  async ({ buildRequest }) => {
    const driver = await seedDriverRecords(backend, backend.fleet);
    const request = buildRequest(driver);

    const responses = await Promise.all(
      [1, 2, 3].map(() =>
        sendExample(backend.url, driver.sessionToken, request),
      ),
    );

    expect(responses).toEqual(Array(3).fill({ ...responses[0], status: 200 }));
  },
);
