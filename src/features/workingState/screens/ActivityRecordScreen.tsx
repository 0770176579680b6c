import {
  findRecordEndProblem,
  floorToMinutes,
  MAX_ACTIVITY_NOTE_LENGTH,
  MINUTE_MS,
  toIsoString,
} from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { DateTimeField } from '../../../shared/components/DateTimeField';
import { DiscardGuard } from '../../../shared/components/DiscardGuard';
import { FormTextField } from '../../../shared/components/FormTextField';
import { Screen } from '../../../shared/components/Screen';
import { SplitLayout } from '../../../shared/components/SplitLayout';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useIsWideWindow } from '../../../shared/hooks/useIsWideWindow';
import { useSave } from '../../../shared/hooks/useSave';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useNow } from '../../../store/hooks/useNow';
import { useActiveDriver } from '../../../store/hooks/useProfile';
import { useStores } from '../../../store/hooks/useStores';
import { RecordEffects } from '../components/RecordEffects';
import { StateButtons } from '../components/StateButtons';
import { useActivityRecordForm } from '../hooks/useActivityRecordForm';

export function ActivityRecordScreen({
  route,
}: ScreenProps<'ActivityRecord'>): ReactElement {
  const { t } = useTranslation();
  const { addActivityRecord } = useStores().workingTime;
  const formatter = useFormatter();
  const now = useNow();
  const isWide = useIsWideWindow();
  const driverName = useActiveDriver()?.name;
  const { isSaving, runSave } = useSave();
  const [isSaved, setIsSaved] = useState(false);
  const form = useActivityRecordForm(route.params);
  const { errors, isDirty } = form.formState;
  const [state, start, end] = useWatch({
    control: form.control,
    name: ['state', 'start', 'end'],
  });
  const hasValidTimes = !findRecordEndProblem({ start, end }, now);
  const duration = formatter.formatDuration(
    floorToMinutes(Date.parse(end) - Date.parse(start)),
  );

  function setTime(name: 'start' | 'end', time: string): void {
    // The system pickers show minutes, but can return seconds.
    const wholeMinute = toIsoString(
      floorToMinutes(Date.parse(time)) * MINUTE_MS,
    );
    form.setValue(name, wholeMinute, { shouldDirty: true });
    void form.trigger(['start', 'end']);
  }

  const saveRecord = form.handleSubmit(values =>
    runSave(() => addActivityRecord({ ...values, note: values.note || null }), {
      successText: t('workingState.record.saved'),
      onSaved: () => setIsSaved(true),
    }),
  );

  return (
    <Screen
      title={t('workingState.record.title')}
      subtitle={driverName}
      isFullWidth={isWide}
      footer={
        <Button
          icon="check"
          label={t('workingState.record.save')}
          isBusy={isSaving || isSaved}
          onPress={() => void saveRecord()}
        />
      }
    >
      <SplitLayout
        primary={
          <StateButtons
            selectedState={state}
            onSelect={value =>
              form.setValue('state', value, { shouldDirty: true })
            }
          />
        }
        secondary={
          <>
            <DateTimeField
              label={t('workingState.record.start')}
              value={start}
              now={now}
              errorText={errors.start?.message}
              onChange={time => setTime('start', time)}
            />
            <DateTimeField
              label={t('workingState.record.end')}
              value={end}
              now={now}
              hint={
                hasValidTimes
                  ? t('workingState.record.duration', { duration })
                  : undefined
              }
              errorText={errors.end?.message}
              onChange={time => setTime('end', time)}
            />
          </>
        }
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('workingState.record.note')}
        placeholder={t('workingState.record.notePlaceholder')}
        maxLength={MAX_ACTIVITY_NOTE_LENGTH}
        returnKeyType="done"
      />
      {hasValidTimes && !isSaved && <RecordEffects start={start} end={end} />}
      <DiscardGuard hasChanges={isDirty} isSaved={isSaved} />
    </Screen>
  );
}
