import {
  findDirectiveOnDay,
  findUpcomingDirective,
  getDayAt,
  type FuelDirective,
} from '@kilopost/domain';
import type { LoadStatus } from '../../../shared/components/LoadState';
import { useCollection } from '../../../store/hooks/useCollection';
import { useNow } from '../../../store/hooks/useNow';
import { useCompanyTimeZone } from '../../../store/hooks/useProfile';
import { useStores } from '../../../store/hooks/useStores';

export interface Directives {
  current: FuelDirective | null;
  upcoming: FuelDirective | null;
  status: LoadStatus & { isLoaded: boolean };
}

/** Returns today's directive and the next one, and fetches them each time the screen opens. */
export function useDirectives(): Directives {
  const { data, ...status } = useCollection(useStores().fuel.directives);
  const today = getDayAt(useNow(), useCompanyTimeZone());
  return {
    current: findDirectiveOnDay(data, today),
    upcoming: findUpcomingDirective(data, today),
    status,
  };
}
