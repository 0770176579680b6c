import type { Outbox } from './Outbox';

export type WriteResult =
  | { status: 'sent' | 'queued' }
  | { status: 'rejected'; errorCode: string | null };

/** Lets a screen wait for the backend's answer to a write, and show a rejection itself. */
export class WriteResults {
  private readonly resolversByItemId = new Map<
    string,
    (result: WriteResult) => void
  >();

  constructor(outbox: Outbox) {
    outbox.onEvent(({ type, item }) => {
      const resolve = this.resolversByItemId.get(item.id);
      if (type === 'sent') {
        resolve?.({ status: 'sent' });
      } else if (type === 'rejected') {
        resolve?.({ status: 'rejected', errorCode: item.errorCode });
      }
    });
  }

  /** Call it right after enqueueing. Resolves to `queued` when `timeoutMs` passes without an answer. */
  async waitForResult(itemId: string, timeoutMs: number): Promise<WriteResult> {
    const timer = setTimeout(
      () => this.resolversByItemId.get(itemId)?.({ status: 'queued' }),
      timeoutMs,
    );
    const result = await new Promise<WriteResult>(resolve =>
      this.resolversByItemId.set(itemId, resolve),
    );
    clearTimeout(timer);
    this.resolversByItemId.delete(itemId);
    return result;
  }

  /** Whether a screen reports this item's result, so that no toast or alert should. */
  isAwaited(itemId: string): boolean {
    return this.resolversByItemId.has(itemId);
  }
}
