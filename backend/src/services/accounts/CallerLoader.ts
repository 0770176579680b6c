import { setImmediate } from 'node:timers/promises';
import type { Database } from '../../database/connection';
import { findCallersByTokenHashes, type Caller } from './callers';
import { hashToken } from './tokens';

interface Batch {
  tokenHashes: string[];
  callersByTokenHash: Promise<Map<string, Caller>>;
}

/**
 * Looks up the tokens of one event loop iteration in one statement. Nothing is cached:
 * each statement starts after its requests have arrived, so a revocation applies at once.
 */
export class CallerLoader {
  private openBatch?: Batch;

  constructor(private readonly database: Database) {}

  /** Resolves to undefined when the token is unknown, expired or revoked. */
  async findCaller(sessionToken: string): Promise<Caller | undefined> {
    const tokenHash = hashToken(sessionToken);
    this.openBatch ??= this.createBatch();
    this.openBatch.tokenHashes.push(tokenHash);
    return (await this.openBatch.callersByTokenHash).get(tokenHash);
  }

  private createBatch(): Batch {
    const tokenHashes: string[] = [];
    const callersByTokenHash = setImmediate().then(() => {
      this.openBatch = undefined;
      return findCallersByTokenHashes(this.database, tokenHashes);
    });
    return { tokenHashes, callersByTokenHash };
  }
}
