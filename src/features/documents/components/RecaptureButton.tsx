import { stopTargetSchema } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import type { AppNavigation } from '../../../shared/types/navigation';
import type { OutboxItem } from '../../../sync/outbox/outboxItem';

/** Opens the camera for the stop of a page whose file is lost. */
export function RecaptureButton({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const target = stopTargetSchema.safeParse(item.payload).data;
  return (
    <Button
      icon="camera"
      label={t('documents.capture')}
      onPress={() => navigation.replace('CaptureDocument', target)}
    />
  );
}
