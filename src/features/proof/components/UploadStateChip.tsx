import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../shared/components/Chip';
import { useUploadState } from '../hooks/useUploadState';

const TONES = {
  queued: 'textSecondary',
  uploading: 'accent',
  sent: 'success',
  failed: 'danger',
  rejected: 'danger',
} as const;

export function UploadStateChip({
  recordId,
}: {
  recordId: string;
}): ReactElement {
  const { t } = useTranslation();
  const state = useUploadState(recordId);
  return <Chip tone={TONES[state]} text={t(`proof.uploadStates.${state}`)} />;
}
