import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { useSystemViewer } from '../hooks/useSystemViewer';

interface SystemViewerButtonProps {
  /** Undefined while the file is not on the device. */
  uri: string | undefined;
  fileName: string;
  mime: string;
}

export function SystemViewerButton({
  uri,
  fileName,
  mime,
}: SystemViewerButtonProps): ReactElement {
  const { t } = useTranslation();
  const openInSystemViewer = useSystemViewer();
  return (
    <Button
      variant="outlined"
      icon="open-in-new"
      label={t('files.openInApp')}
      isDisabled={!uri}
      onPress={() => uri && openInSystemViewer({ uri, fileName, mime })}
    />
  );
}
