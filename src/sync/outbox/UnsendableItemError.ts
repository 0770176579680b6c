/** The device cannot build an item's request, so the item is rejected instead of retried. */
export class UnsendableItemError extends Error {
  constructor(
    readonly code: 'file_missing' | 'item_unreadable',
    message: string,
  ) {
    super(message);
  }
}
