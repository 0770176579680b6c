import type { Driver } from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/components/Card';
import { RadioMark } from '../../../shared/components/ChoiceSheet';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { Disc } from '../../../shared/components/Disc';
import { Row } from '../../../shared/components/Row';
import { useSave } from '../../../shared/hooks/useSave';
import { STATE_ICONS, STATE_TONES } from '../../../shared/theme/workingStates';
import type { OutgoingState } from '../../../store/crewStore';
import { useActiveDriver } from '../../../store/hooks/useProfile';
import { useStores } from '../../../store/hooks/useStores';

const OUTGOING_STATES: OutgoingState[] = ['rest', 'availability'];

export function CrewChangeSheet({
  coDriver,
  onClose,
}: {
  coDriver: Driver;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { crew } = useStores();
  const { isSaving, runSave } = useSave();
  const outgoingName = useActiveDriver()?.name;
  const [outgoingState, setOutgoingState] = useState<OutgoingState>('rest');

  function changeCrew(): void {
    runSave(() => crew.changeCrew(outgoingState), {
      successText: t('crew.change.done', { name: coDriver.name }),
      onSaved: onClose,
    });
  }

  return (
    <ConfirmSheet
      icon="account-switch"
      title={t('crew.change.title')}
      text={t('crew.change.text', {
        incomingName: coDriver.name,
        outgoingName,
      })}
      confirmLabel={t('crew.change.confirm')}
      isBusy={isSaving}
      onConfirm={changeCrew}
      onClose={onClose}
    >
      <RowGroup>
        {OUTGOING_STATES.map(state => (
          <Row
            key={state}
            leading={
              <Disc icon={STATE_ICONS[state]} tone={STATE_TONES[state]} />
            }
            title={t(`workingState.states.${state}`)}
            detail={t(`crew.change.states.${state}`)}
            trailing={<RadioMark isChecked={state === outgoingState} />}
            selection={{ role: 'radio', isChecked: state === outgoingState }}
            onPress={() => setOutgoingState(state)}
          />
        ))}
      </RowGroup>
    </ConfirmSheet>
  );
}
