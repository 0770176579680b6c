import { isUnreadMessage } from '@kilopost/domain';
import { useCollectionView } from '../../../store/hooks/useCollection';
import { useStores } from '../../../store/hooks/useStores';

export function useUnreadMessageCount(): number {
  const { data } = useCollectionView(useStores().messages.collection);
  return data.filter(isUnreadMessage).length;
}
