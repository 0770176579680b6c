import type { StopDocument } from '@kilopost/domain';
import type { FileSource } from '../../files/hooks/useFileUri';
import { useOutboxItem } from '../../outbox/hooks/useOutboxItem';

/** Returns a page's file: the outbox's copy until it is sent, then the backend's. */
export function useDocumentSource({
  id,
  storageKey,
  fileName,
}: StopDocument): FileSource | null {
  const queuedFile = useOutboxItem(id)?.file;
  return queuedFile ?? (storageKey ? { storageKey, fileName } : null);
}
