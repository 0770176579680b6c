import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import type { Camera } from '../hooks/useCamera';

export function canResolveProblem({ problem }: Camera): boolean {
  return problem !== null && problem !== 'missing';
}

/** The footer's main action while `canResolveProblem` is true. */
export function CameraProblemButton({
  camera,
}: {
  camera: Camera;
}): ReactElement {
  const { t } = useTranslation();

  function getLabel(): string {
    switch (camera.problem) {
      case 'blocked':
        return t('camera.openSettings');
      case 'failed':
        return t('common.retry');
      default:
        return t('camera.allow');
    }
  }

  return <Button label={getLabel()} onPress={camera.resolveProblem} />;
}
