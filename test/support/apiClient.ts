import { tokenPairSchema } from '@kilopost/domain';
import { TEST_DRIVER, TEST_PASSWORD } from '../../dev/testLogins';

export function createApiClient(baseUrl: string, token?: string) {
  return {
    async sendRequest(
      method: string,
      path: string,
      body?: unknown,
      headers: Record<string, string> = {},
    ) {
      const response = await fetch(baseUrl + path, {
        method,
        body: JSON.stringify(body),
        headers: {
          ...(body !== undefined && { 'content-type': 'application/json' }),
          ...(token !== undefined && { authorization: `Bearer ${token}` }),
          ...headers,
        },
      });
      const text = await response.text();
      return {
        status: response.status,
        headers: response.headers,
        body: text ? JSON.parse(text) : null,
      };
    },
  };
}

/** Logs a test driver in, and returns their tokens with a client that sends them. */
export async function logInDriver(
  baseUrl: string,
  companyCode: string,
  username = TEST_DRIVER.username,
) {
  const login = { companyCode, username, password: TEST_PASSWORD };
  const { body } = await createApiClient(baseUrl).sendRequest(
    'POST',
    '/auth/login',
    login,
  );
  const tokens = tokenPairSchema.parse(body);
  return { ...tokens, ...createApiClient(baseUrl, tokens.sessionToken) };
}
