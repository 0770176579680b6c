import {
  errorBodySchema,
  IDEMPOTENCY_KEY_HEADER,
  MINUTE_MS,
  SECOND_MS,
  SERVER_TIME_HEADER,
} from '@kilopost/domain';
import type { Services } from '../../shared/services/Services';
import { ApiError, NetworkError } from './errors';
import type { ServerClock } from './ServerClock';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH';
  path: string;
  /** Sent as JSON, unless it is FormData. */
  body?: object;
  etag?: string | null;
  idempotencyKey?: string;
}

export interface ApiResponse {
  isNotModified: boolean;
  body: unknown;
  etag: string | null;
}

export class HttpClient {
  constructor(
    private readonly services: Pick<Services, 'configuration' | 'fetch'>,
    private readonly clock: ServerClock,
  ) {}

  /** Rejects with an ApiError or a NetworkError. */
  async sendRequest(
    request: ApiRequest,
    sessionToken?: string,
  ): Promise<ApiResponse> {
    const { configuration, fetch } = this.services;
    // React Native has no default timeout on Android, and no AbortSignal.timeout.
    const controller = new AbortController();
    const timeoutMs =
      request.body instanceof FormData ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const requestStartMs = Date.now();
      const response = await fetch(configuration.apiUrl + request.path, {
        ...buildRequestInit(request, sessionToken),
        signal: controller.signal,
      });
      return await this.readResponse(response, requestStartMs);
    } catch (error) {
      if (error instanceof ApiError) {
        throw error;
      }
      throw new NetworkError(
        `${request.method} ${request.path} failed: ${String(error)}`,
      );
    } finally {
      clearTimeout(timer);
    }
  }

  private async readResponse(
    response: Response,
    requestStartMs: number,
  ): Promise<ApiResponse> {
    const serverTime = response.headers.get(SERVER_TIME_HEADER);
    if (!serverTime) {
      throw new Error(
        `The ${response.status} response has no ${SERVER_TIME_HEADER} header`,
      );
    }
    this.clock.recordResponse(serverTime, requestStartMs);

    const text = await response.text();
    const body: unknown = text === '' ? null : JSON.parse(text);
    if (response.status >= 400) {
      throw new ApiError(response.status, errorBodySchema.parse(body));
    }
    return {
      isNotModified: response.status === 304,
      body,
      etag: response.headers.get('etag'),
    };
  }
}

function buildRequestInit(
  { method, body, etag, idempotencyKey }: ApiRequest,
  sessionToken?: string,
): RequestInit {
  const headers: Record<string, string> = {};
  if (sessionToken) {
    headers.authorization = `Bearer ${sessionToken}`;
  }
  if (etag) {
    headers['if-none-match'] = etag;
  }
  if (idempotencyKey) {
    headers[IDEMPOTENCY_KEY_HEADER] = idempotencyKey;
  }
  if (body === undefined || body instanceof FormData) {
    return { method, headers, body };
  }
  headers['content-type'] = 'application/json';
  return { method, headers, body: JSON.stringify(body) };
}
