import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import type {
  AppNavigation,
  ScreenParams,
} from '../../../shared/types/navigation';

export function AddRecordButton({
  prefill,
}: {
  prefill?: ScreenParams['ActivityRecord'];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  return (
    <Button
      variant="outlined"
      icon="plus"
      label={t('workingState.record.add')}
      onPress={() => navigation.navigate('ActivityRecord', prefill)}
    />
  );
}
