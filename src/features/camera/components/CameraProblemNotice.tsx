import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ScrollingPane } from '../../../shared/components/ScrollingPane';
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
  /** Makes it a banner above other content. Otherwise it fills its parent. */
  isCompact?: boolean;
}

export function CameraProblemNotice({
  problem,
  purpose,
  isCompact,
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

  const notice = {
    ...APPEARANCES[problem],
    title: t(`camera.problems.${problem}.title`),
    text: t(`camera.problems.${problem}.${purpose}`),
    // For a blocked permission, the footer has this action.
    action:
      problem === 'denied'
        ? { label: t('camera.openSettings'), onPress: openSettings }
        : undefined,
  };
  if (isCompact) {
    return <Banner {...notice} />;
  }
  return (
    <ScrollingPane>
      <EmptyState {...notice} />
    </ScrollingPane>
  );
}
