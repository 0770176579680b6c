import type { Stop } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reorderItems } from 'react-native-reorderable-list';
import {
  ChoiceSheet,
  type Choice,
} from '../../../shared/components/ChoiceSheet';
import type { AppNavigation } from '../../../shared/types/navigation';

type StopAction = 'details' | 'first' | 'earlier' | 'later';

interface MoveStopSheetProps {
  stop: Stop;
  pendingStops: Stop[];
  onReorder: (stops: Stop[]) => void;
  onClose: () => void;
}

/** Reordering without a drag gesture, for screen readers and gloves. */
export function MoveStopSheet({
  stop,
  pendingStops,
  onReorder,
  onClose,
}: MoveStopSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const index = pendingStops.indexOf(stop);

  const choices: Choice<StopAction>[] = [
    {
      value: 'details',
      icon: 'information-outline',
      title: t('routes.reorder.details'),
    },
  ];
  if (index > 0) {
    choices.push({
      value: 'first',
      icon: 'arrow-collapse-up',
      title: t('routes.reorder.first'),
    });
  }
  if (index > 1) {
    choices.push({
      value: 'earlier',
      icon: 'arrow-up',
      title: t('routes.reorder.earlier'),
    });
  }
  if (index < pendingStops.length - 1) {
    choices.push({
      value: 'later',
      icon: 'arrow-down',
      title: t('routes.reorder.later'),
    });
  }

  function runAction(action: StopAction): void {
    onClose();
    if (action === 'details') {
      navigation.navigate('StopDetail', { stopId: stop.id });
    } else {
      const targetIndexes = { first: 0, earlier: index - 1, later: index + 1 };
      onReorder(reorderItems(pendingStops, index, targetIndexes[action]));
    }
  }

  return (
    <ChoiceSheet
      title={stop.name}
      text={stop.address}
      choices={choices}
      onSelect={runAction}
      onClose={onClose}
    />
  );
}
