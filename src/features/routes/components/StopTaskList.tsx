import { getStopProof, type Stop, type StopTask } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Card, RowGroup } from '../../../shared/components/Card';
import { Disc } from '../../../shared/components/Disc';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Row';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useSave } from '../../../shared/hooks/useSave';
import { joinParts } from '../../../shared/utils/joinParts';
import { useNow } from '../../../store/hooks/useNow';
import { useStores } from '../../../store/hooks/useStores';
import { useProofNavigation } from '../hooks/useProofNavigation';

export function StopTaskList({
  stop,
  isEditable,
}: {
  stop: Stop;
  isEditable: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { tasks } = stop;
  const doneCount = tasks.filter(task => task.doneAt).length;
  const hasTasks = tasks.length > 0;
  return (
    <>
      <SectionLabel
        text={t('stops.tasks.title')}
        detail={
          hasTasks
            ? t('stops.tasks.progress', { doneCount, totalCount: tasks.length })
            : undefined
        }
      />
      {hasTasks ? (
        <RowGroup>
          {tasks.map(task => (
            <StopTaskRow
              key={task.id}
              stop={stop}
              task={task}
              isEditable={isEditable}
            />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <AppText color="textSecondary">{t('stops.tasks.none')}</AppText>
        </Card>
      )}
    </>
  );
}

/** A check is ticked by a tap. Any other task opens the screen for its proof, which ticks it. */
function StopTaskRow({
  stop,
  task,
  isEditable,
}: {
  stop: Stop;
  task: StopTask;
  isEditable: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { routes } = useStores();
  const { runSave } = useSave();
  const formatter = useFormatter();
  const now = useNow();
  const collectProof = useProofNavigation(stop);
  const { kind, doneAt } = task;
  const doneText =
    doneAt &&
    t('stops.tasks.doneAt', { time: formatter.formatShortTime(doneAt, now) });
  const mark = doneAt ? (
    <Disc size="small" icon="check" tone="success" />
  ) : (
    <Icon name="circle-outline" color="textSecondary" size={32} />
  );

  if (kind === 'check') {
    return (
      <Row
        leading={mark}
        title={task.text}
        detail={doneText ?? undefined}
        trailing={null}
        selection={{ role: 'checkbox', isChecked: doneAt !== null }}
        onPress={
          isEditable ? () => runSave(() => routes.toggleTask(task)) : undefined
        }
      />
    );
  }
  const count = doneAt ? getStopProof(stop, kind).length : 0;
  return (
    <Row
      leading={mark}
      title={task.text}
      detail={joinParts([
        doneText,
        count > 0 && t(`proof.counts.${kind}`, { count }),
      ])}
      onPress={isEditable ? () => collectProof(kind, task.id) : undefined}
    />
  );
}
