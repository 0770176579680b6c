import type { Message } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import {
  createThemedStyles,
  getTint,
  RADIUS,
  SPACING,
} from '../../../shared/theme';
import { joinParts } from '../../../shared/utils/joinParts';
import { useProfile } from '../../../store/hooks/useProfile';

const STATUS_ICONS = {
  queued: { name: 'clock-outline', color: 'textSecondary' },
  sent: { name: 'check', color: 'textSecondary' },
  read: { name: 'check-all', color: 'accent' },
  failed: { name: 'refresh', color: 'danger' },
} as const;

interface MessageBubbleProps {
  message: Message;
  isHighlighted: boolean;
  onRetry: () => void;
}

export function MessageBubble({
  message,
  isHighlighted,
  onRetry,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const profile = useProfile();

  const isOutgoing = message.fromRole === 'driver';
  const status = message.readAt ? 'read' : message.deliveryState;
  const isFailed = isOutgoing && status === 'failed';
  const coDriver = profile?.crew.find(
    ({ id }) =>
      isOutgoing && id === message.driverId && id !== profile.driver.id,
  );
  const caption = joinParts([
    formatter.formatTime(message.sentAt),
    isOutgoing && t(`messages.statuses.${status}`),
  ]);
  const author = isOutgoing ? coDriver?.name : t('messages.dispatch');
  const label = joinParts([author, message.body, caption], ', ');
  const style = [
    styles.bubble,
    isOutgoing ? styles.outgoing : styles.incoming,
    isHighlighted && styles.highlighted,
    isFailed && styles.failed,
  ];

  const content = (
    <>
      {coDriver && (
        <AppText variant="captionStrong" color="accent">
          {coDriver.name}
        </AppText>
      )}
      <AppText
        variant={isOutgoing ? 'body' : 'bodyLarge'}
        selectable={!isFailed}
      >
        {message.body}
      </AppText>
      <View style={styles.captionRow}>
        <AppText
          variant="caption"
          color={isFailed ? 'danger' : 'textSecondary'}
          style={styles.caption}
        >
          {caption}
        </AppText>
        {isOutgoing && <Icon {...STATUS_ICONS[status]} size={16} />}
      </View>
    </>
  );

  return isFailed ? (
    <Touchable label={label} onPress={onRetry} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={style}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bubble: {
    maxWidth: '86%',
    gap: SPACING.xs,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: SPACING.xs,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  outgoing: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: getTint(colors.accent),
  },
  highlighted: { borderColor: colors.accent },
  failed: { backgroundColor: getTint(colors.danger) },
  captionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  caption: { flexShrink: 1 },
}));
