import {
  findRestShortfall,
  type RestShortfall,
  type StateTotals,
  type WorkingState,
} from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import { useSave } from '../../../shared/hooks/useSave';
import { useStores } from '../../../store/hooks/useStores';
import { EndRestSheet } from './EndRestSheet';
import { StateButtons } from './StateButtons';

interface UnconfirmedChange {
  state: WorkingState;
  shortfall: RestShortfall;
}

/** Holds the saving state, so that a tap renders the rest of the screen only once. */
export function StateChanger({
  currentState,
  totals,
}: {
  currentState: WorkingState | undefined;
  totals: StateTotals;
}): ReactElement {
  const { driverStatus, workingTime } = useStores();
  const { runSave } = useSave();
  const [unconfirmedChange, setUnconfirmedChange] =
    useState<UnconfirmedChange>();

  function saveState(state: WorkingState): void {
    setUnconfirmedChange(undefined);
    runSave(() => workingTime.changeState(state));
  }

  function selectState(state: WorkingState): void {
    const { restProgress, rules } = driverStatus.getRecentStatus();
    const shortfall = findRestShortfall(restProgress, rules.timeline.nowMs);
    if (shortfall && state !== 'rest') {
      setUnconfirmedChange({ state, shortfall });
    } else {
      saveState(state);
    }
  }

  return (
    <>
      <StateButtons
        selectedState={currentState}
        totals={totals}
        onSelect={selectState}
      />
      {unconfirmedChange && (
        <EndRestSheet
          shortfall={unconfirmedChange.shortfall}
          onConfirm={() => saveState(unconfirmedChange.state)}
          onClose={() => setUnconfirmedChange(undefined)}
        />
      )}
    </>
  );
}
