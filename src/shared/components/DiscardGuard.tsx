import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Set after a successful save. The guard then goes back without asking. */
  isSaved?: boolean;
  /** Called when the driver confirms leaving. */
  onDiscard?: () => void;
}

/** Asks before a changed form is left by the header, a swipe or Android's back button. */
export function DiscardGuard({
  hasChanges,
  isSaved = false,
  onDiscard,
}: DiscardGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasChanges && !isSaved, ({ data }) =>
    setBlockedAction(data.action),
  );

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmSheet
      icon="pencil-off-outline"
      tone="warning"
      title={t('common.discard.title')}
      text={t('common.discard.text')}
      confirmLabel={t('common.discard.confirm')}
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
        onDiscard?.();
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
