export interface ExampleRequest {
  /** The method and the route, such as "PATCH /stops/:id". */
  endpoint: string;
  params?: Record<string, unknown>;
  querystring?: Record<string, unknown>;
  body?: Record<string, unknown>;
}

export interface Field {
  part: 'params' | 'querystring' | 'body';
  name: string;
  /** As error messages write it, such as "body.id". */
  path: string;
  value: unknown;
}

export function listFields(request: ExampleRequest): Field[] {
  return (['params', 'querystring', 'body'] as const).flatMap(part =>
    Object.entries(request[part] ?? {}).map(([name, value]) => ({
      part,
      name,
      path: `${part}.${name}`,
      value,
    })),
  );
}

export function replaceField(
  request: ExampleRequest,
  { part, name }: Field,
  value: unknown,
): ExampleRequest {
  return { ...request, [part]: { ...request[part], [name]: value } };
}

/** Sends a request and reads its response. `rawBody` replaces the encoded body. */
export async function sendExample(
  baseUrl: string,
  token: string | undefined,
  request: ExampleRequest,
  rawBody?: string,
) {
  const body = rawBody ?? encodeBody(request);
  const response = await fetch(baseUrl + buildPath(request), {
    method: request.endpoint.split(' ')[0],
    body,
    headers: {
      ...(typeof body === 'string' && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
  });
  return {
    status: response.status,
    isOk: response.ok,
    text: await response.text(),
  };
}

function buildPath({
  endpoint,
  params = {},
  querystring = {},
}: ExampleRequest) {
  const pathname = endpoint
    .slice(endpoint.indexOf('/'))
    .replace(/:(\w+)/g, (_match, name) =>
      encodeURIComponent(String(params[name])),
    );
  const query = Object.entries(querystring).map(([name, value]) => [
    name,
    String(value),
  ]);
  return `${pathname}?${new URLSearchParams(query)}`;
}

function encodeBody({ body }: ExampleRequest) {
  if (!body || !('file' in body)) {
    return JSON.stringify(body);
  }
  const form = new FormData();
  for (const [name, value] of Object.entries(body)) {
    form.append(name, value instanceof Blob ? value : String(value));
  }
  return form;
}
