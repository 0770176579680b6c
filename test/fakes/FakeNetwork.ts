import type { Connectivity } from '../../src/shared/services/device';
import type { Services } from '../../src/shared/services/Services';
import { createEmitter } from '../../src/shared/utils/emitter';

export interface RecordedRequest {
  /** For example "PATCH /stops/123". */
  line: string;
  headers: Headers;
  body: unknown;
}

/** Answers a request in place of the backend. `forwardRequest` lets the backend handle it. */
type Interceptor = (
  forwardRequest: () => Promise<Response>,
  request: RecordedRequest,
) => Response | Promise<Response>;

/** The device's connection: it records requests, and can go offline or intercept them. */
export class FakeNetwork implements Connectivity {
  private readonly changes = createEmitter<boolean>();
  private readonly interceptors = new Map<string, Interceptor>();
  private isOnline = true;
  readonly onChange = this.changes.subscribe;
  requests: RecordedRequest[] = [];

  constructor(private readonly fetchFromBackend: Services['fetch']) {}

  isConnected = () => this.isOnline;

  setConnected(isOnline: boolean) {
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  }

  /** Intercepts the requests whose line starts with `prefix`, until `clearInterceptors`. */
  interceptRequests(prefix: string, interceptor: Interceptor) {
    this.interceptors.set(prefix, interceptor);
  }

  failRequests(prefix: string) {
    this.interceptRequests(prefix, () =>
      Promise.reject(new TypeError('Network request failed')),
    );
  }

  /** Leaves matching requests unanswered until they are aborted. */
  stallRequests(prefix: string) {
    this.interceptRequests(prefix, () => new Promise(() => {}));
  }

  clearInterceptors() {
    this.interceptors.clear();
  }

  findRequests(prefix: string) {
    return this.requests.filter(request => request.line.startsWith(prefix));
  }

  fetch: Services['fetch'] = async (url, init) => {
    const { pathname, search } = new URL(url);
    const request = {
      line: `${init.method} ${pathname}${search}`,
      headers: new Headers(init.headers),
      body: typeof init.body === 'string' ? JSON.parse(init.body) : init.body,
    };
    this.requests.push(request);
    if (!this.isOnline) {
      throw new TypeError('Network request failed');
    }
    const forwardRequest = () => this.fetchFromBackend(url, init);
    const interceptor = [...this.interceptors].find(([prefix]) =>
      request.line.startsWith(prefix),
    )?.[1];
    const abortion = new Promise<never>((_resolve, reject) => {
      init.signal?.addEventListener('abort', () =>
        reject(new Error('Aborted')),
      );
    });
    return Promise.race([
      interceptor ? interceptor(forwardRequest, request) : forwardRequest(),
      abortion,
    ]);
  };
}
