import { isAttachmentOpen } from '@kilopost/domain';
import { useCollectionView } from '../../../store/hooks/useCollection';
import { useStores } from '../../../store/hooks/useStores';

export function useAttachedUnitNumbers(): string[] {
  const attachments = useCollectionView(useStores().units.attachments).data;
  return attachments.filter(isAttachmentOpen).map(({ unit }) => unit.number);
}
