import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../../shared/components/EmptyState';
import { useServices } from '../../../shared/services/ServicesContext';
import type { CameraProblem } from '../hooks/useCamera';

const APPEARANCES = {
  notAsked: { icon: 'camera-outline', tone: 'accent' },
  denied: { icon: 'camera-off-outline', tone: 'warning' },
  blocked: { icon: 'camera-off-outline', tone: 'warning' },
  missing: { icon: 'camera-off-outline', tone: 'textSecondary' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
} as const;

interface CameraProblemNoticeProps {
  problem: CameraProblem;
  purpose: 'photo' | 'scan';
}

export function CameraProblemNotice({
  problem,
  purpose,
}: CameraProblemNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { logger, permissions } = useServices();

  function openSettings(): void {
    permissions
      .openSettings()
      .catch((error: unknown) =>
        logger.warn('Could not open the system settings', error),
      );
  }

  return (
    <ScrollView style={styles.notice} contentContainerStyle={styles.content}>
      <EmptyState
        {...APPEARANCES[problem]}
        title={t(`camera.problems.${problem}.title`)}
        text={t(`camera.problems.${problem}.${purpose}`)}
        action={
          problem === 'denied'
            ? { label: t('camera.openSettings'), onPress: openSettings }
            : undefined
        }
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: { flex: 1 },
  content: { flexGrow: 1 },
});
