import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Logger } from '../services/device';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ErrorBoundaryProps {
  logger: Logger;
  children: ReactNode;
}

/** Catches render errors. Recovering mounts the children again, which starts at Home. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.logger.warn('A screen failed to render', error);
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return (
        <CrashScreen onRecover={() => this.setState({ hasError: false })} />
      );
    }
    return this.props.children;
  }
}

export function CrashScreen({
  onRecover,
}: {
  onRecover: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <Button
          icon="home"
          label={t('common.backToHome')}
          onPress={onRecover}
        />
      }
    >
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.crash.title')}
        text={t('common.crash.text')}
      />
    </Screen>
  );
}
