import type { StopTask } from '@kilopost/domain';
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
import { useNow } from '../../../store/hooks/useNow';
import { useStores } from '../../../store/hooks/useStores';

export function StopTaskList({
  tasks,
  isEditable,
}: {
  tasks: StopTask[];
  isEditable: boolean;
}): ReactElement {
  const { t } = useTranslation();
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
            <StopTaskRow key={task.id} task={task} isEditable={isEditable} />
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

function StopTaskRow({
  task,
  isEditable,
}: {
  task: StopTask;
  isEditable: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { routes } = useStores();
  const { runSave } = useSave();
  const formatter = useFormatter();
  const now = useNow();
  return (
    <Row
      leading={
        task.doneAt ? (
          <Disc size="small" icon="check" tone="success" />
        ) : (
          <Icon name="circle-outline" color="textSecondary" size={32} />
        )
      }
      title={task.text}
      detail={
        task.doneAt
          ? t('stops.tasks.doneAt', {
              time: formatter.formatShortTime(task.doneAt, now),
            })
          : undefined
      }
      trailing={null}
      selection={{ role: 'checkbox', isChecked: task.doneAt !== null }}
      onPress={
        isEditable ? () => runSave(() => routes.toggleTask(task)) : undefined
      }
    />
  );
}
