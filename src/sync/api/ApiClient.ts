import {
  loginResponseSchema,
  tokenPairSchema,
  type LoginRequest,
} from '@kilopost/domain';
import type { z } from 'zod';
import type { Logger } from '../../shared/services/device';
import { isUnauthorised, SignedOutError } from './errors';
import type { ApiRequest, ApiResponse, HttpClient } from './HttpClient';
import type { Session, Sessions } from './Sessions';

/** Sends requests as a given driver, and refreshes that driver's token when it has expired. */
export class ApiClient {
  private readonly refreshesByDriverId = new Map<string, Promise<void>>();

  constructor(
    readonly http: HttpClient,
    private readonly sessions: Sessions,
    private readonly logger: Logger,
  ) {}

  /** Opens a session on the backend. The caller decides whether to add it to `Sessions`. */
  async logIn(request: LoginRequest): Promise<Session> {
    const { body } = await this.http.sendRequest({
      method: 'POST',
      path: '/auth/login',
      body: request,
    });
    return {
      ...loginResponseSchema.parse(body),
      autoLogin: request.autoLogin ?? false,
    };
  }

  /** Revokes a session on the backend. It never rejects, so that sign-out also works offline. */
  async logOut(session: Session): Promise<void> {
    try {
      const sessionToken = await this.requestSessionToken(session);
      await this.http.sendRequest(
        { method: 'POST', path: '/auth/logout', body: {} },
        sessionToken,
      );
    } catch (error) {
      this.logger.warn('Could not revoke the session on the backend', error);
    }
  }

  sendRequest(driverId: string, request: ApiRequest): Promise<ApiResponse> {
    return this.runWithToken(driverId, sessionToken =>
      this.http.sendRequest(request, sessionToken),
    );
  }

  /** Reads data that is not cached, such as an older page, as the active driver. */
  async fetchJson<Data>(path: string, schema: z.ZodType<Data>): Promise<Data> {
    const driverId = this.sessions.getActiveDriverId();
    if (!driverId) {
      throw new SignedOutError(`GET ${path} requires an active driver`);
    }
    const { body } = await this.sendRequest(driverId, { method: 'GET', path });
    return schema.parse(body);
  }

  /** Calls `sendWithToken`, and once more with a fresh token if it rejects with a 401 ApiError. */
  async runWithToken<Result>(
    driverId: string,
    sendWithToken: (sessionToken: string) => Promise<Result>,
  ): Promise<Result> {
    const { sessionToken } = this.requireSession(driverId);
    try {
      return await sendWithToken(sessionToken);
    } catch (error) {
      if (!isUnauthorised(error)) {
        throw error;
      }
      // A concurrent request may have refreshed the token already.
      if (this.requireSession(driverId).sessionToken === sessionToken) {
        await this.refreshSession(driverId);
      }
      return sendWithToken(this.requireSession(driverId).sessionToken);
    }
  }

  /** Concurrent callers share one request. A 401 signs the driver out. */
  refreshSession(driverId: string): Promise<void> {
    const refresh =
      this.refreshesByDriverId.get(driverId) ??
      this.replaceSessionToken(driverId).finally(() =>
        this.refreshesByDriverId.delete(driverId),
      );
    this.refreshesByDriverId.set(driverId, refresh);
    return refresh;
  }

  private async replaceSessionToken(driverId: string): Promise<void> {
    const session = this.requireSession(driverId);
    try {
      await this.sessions.setSessionToken(
        session.refreshToken,
        await this.requestSessionToken(session),
      );
    } catch (error) {
      if (!isUnauthorised(error)) {
        throw error;
      }
      if (
        this.sessions.getSession(driverId)?.refreshToken ===
        session.refreshToken
      ) {
        await this.sessions.expireSession(session);
      }
      throw new SignedOutError(`The session of driver ${driverId} has ended`);
    }
  }

  private async requestSessionToken({
    refreshToken,
  }: Session): Promise<string> {
    const { body } = await this.http.sendRequest({
      method: 'POST',
      path: '/auth/refresh',
      body: { refreshToken },
    });
    return tokenPairSchema.parse(body).sessionToken;
  }

  private requireSession(driverId: string): Session {
    const session = this.sessions.getSession(driverId);
    if (!session) {
      throw new SignedOutError(`Driver ${driverId} is not signed in`);
    }
    return session;
  }
}
