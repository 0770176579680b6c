import { idSchema, instantSchema, KILOBYTE } from '@kilopost/domain';
import { EXAMPLES } from '../../test/support/endpoints/buildExamples';
import {
  listFields,
  replaceField,
  sendExample,
} from '../../test/support/endpoints/exampleRequest';
import { seedDriverRecords } from '../../test/support/endpoints/seedDriverRecords';
import { startTestBackend } from '../../test/support/startTestBackend';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** `invalid` must be refused. `extreme` may pass validation, and then must not fail in SQL. */
const VALUES_BY_KIND = {
  id: {
    invalid: [
      'x',
      "' or 1=1",
      `${NIL_UUID}\0`,
      `{${NIL_UUID}}`,
      'f'.repeat(5_000),
    ],
    extreme: [NIL_UUID, NIL_UUID.replaceAll('0', 'F')],
  },
  instant: {
    invalid: [
      'now',
      'infinity',
      '2027-02-30T10:00:00Z',
      '2027-01-08T10:00:00',
      '0000-01-01T00:00:00Z',
      '1970-01-01T00:00:00+01:00',
      '9999-12-31T23:59:59Z',
      1e12,
    ],
    extreme: [
      '1970-01-01T00:00:00Z',
      '2199-12-31T23:59:59.9999999Z',
      '2027-01-08T10:00:00+23:59',
    ],
  },
  day: {
    invalid: ['today', '2027-02-30', '0000-01-01', '9999-12-31', '\0'],
    extreme: ['1970-01-01'],
  },
  number: {
    invalid: ['NaN', 'Infinity', 1e300, -1e300],
    extreme: [0, -1, 0.5, Number.MIN_VALUE, 2 ** 31, Number.MAX_SAFE_INTEGER],
  },
  string: {
    invalid: ['a\0b', 'x'.repeat(8_000)],
    extreme: [
      '',
      ' ',
      '\u0085',
      '\u001c',
      '-',
      '+99999999999',
      'UTC+167',
      "%_\\'$1",
      '🚚',
    ],
  },
  boolean: { invalid: ['true', 1], extreme: [] },
  list: {
    invalid: [
      [],
      ['x'],
      [null],
      Array(5_000).fill(NIL_UUID),
      Array(120_000).fill(0),
    ],
    extreme: [[NIL_UUID, NIL_UUID]],
  },
  position: {
    invalid: [
      { lat: 91, lon: 0 },
      { lat: 0, lon: 1e300 },
      { lat: '1', lon: 1 },
    ],
    extreme: [{ lat: Number.MIN_VALUE, lon: -180 }],
  },
  file: { invalid: ['text', new Blob([])], extreme: [] },
};

/** These take any characters: a password is only hashed, and proof is never refused for text that the driver did not type. */
const UNRESTRICTED_TEXT_PATHS = [
  'body.password',
  'body.value',
  'body.stopName',
];

const JSON_EXAMPLES = EXAMPLES.filter(({ body }) => body && !body.file);
const FIELD_CASES = EXAMPLES.flatMap(example =>
  listFields(example).map(field => ({ example, field })),
);

let backend;
let driver;
beforeAll(async () => {
  backend = await startTestBackend();
  driver = await seedDriverRecords(backend, await backend.createFleet());
});
afterAll(() => backend.stopBackend());

function getKind({ name, value }) {
  if (['day', 'position', 'file'].includes(name)) {
    return name;
  }
  if (idSchema.safeParse(value).success) {
    return 'id';
  }
  if (instantSchema.safeParse(value).success) {
    return 'instant';
  }
  return Array.isArray(value) ? 'list' : typeof value;
}

function getTestValues(example, field) {
  const { invalid, extreme } = VALUES_BY_KIND[getKind(field)];
  // A URL and a form carry only well-formed text.
  if (field.part !== 'body' || !JSON_EXAMPLES.includes(example)) {
    return { invalid, extreme };
  }
  const wrongTypes = [{}, [[]], typeof field.value === 'boolean' ? 0 : true];
  const badValues = [...invalid, 'a\ud83d'];
  const absentValues = [null, undefined];
  return UNRESTRICTED_TEXT_PATHS.includes(field.path)
    ? {
        invalid: wrongTypes,
        extreme: [...extreme, ...absentValues, ...badValues],
      }
    : {
        invalid: [...wrongTypes, ...badValues],
        extreme: [...extreme, ...absentValues],
      };
}

async function sendValue({ buildRequest }, field, value) {
  // The attempt limit would otherwise answer in place of the login.
  await backend.runSql('delete from login_attempts');
  const response = await sendExample(
    backend.url,
    driver.sessionToken,
    replaceField(buildRequest(driver), field, value),
  );
  return { ...response, value: String(value).slice(0, 50) };
}

function sendRawBody({ buildRequest }, rawBody) {
  return sendExample(
    backend.url,
    driver.sessionToken,
    buildRequest(driver),
    rawBody,
  );
}

describe.each(FIELD_CASES)(
  '$example.endpoint $field.path',
  ({ example, field }) => {
    const { invalid, extreme } = getTestValues(example, field);

    async function sendValues(values) {
      const responses = [];
      for (const value of values) {
        responses.push(await sendValue(example, field, value));
      }
      return responses;
    }

    it('is named in a 400 for each invalid value', async () => {
      const responses = await sendValues(invalid);

      expect(
        responses.filter(
          ({ status, text }) => status !== 400 || !text.includes(field.path),
        ),
      ).toEqual([]);
    });

    it('causes no server error with an extreme value', async () => {
      const responses = await sendValues(extreme);

      expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    });
  },
);

describe.each(JSON_EXAMPLES)('$endpoint', example => {
  it.each([
    ['truncated', '{"id":'],
    ['a number', '1e999'],
    ['deeply nested', '['.repeat(50_000) + ']'.repeat(50_000)],
    ['an object with __proto__', '{"__proto__":{"id":1}}'],
  ])('answers 400 for a body that is %s', async (_description, rawBody) => {
    expect((await sendRawBody(example, rawBody)).status).toBe(400);
  });

  it('answers 413 for a body over 256 KB', async () => {
    const rawBody = JSON.stringify({ body: 'x'.repeat(256 * KILOBYTE) });

    expect((await sendRawBody(example, rawBody)).status).toBe(413);
  });
});

it.each([
  ['a malformed escape in the path', 'GET /files/%E0%A4%A', 'invalid_request'],
  [
    'a repeated query parameter',
    'GET /units?number=1&number=2&',
    'invalid_request',
  ],
  ['a path without an endpoint', 'POST /postcards', 'unknown_endpoint'],
])(
  'answers %s with its own error body',
  async (_description, endpoint, expectedCode) => {
    const { text } = await sendExample(backend.url, driver.sessionToken, {
      endpoint,
    });

    expect(JSON.parse(text).code).toBe(expectedCode);
  },
);
