import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { translateErrorCode } from '../../../i18n/translateErrorCode';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Disc } from '../../../shared/components/Disc';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import { IconButton } from '../../../shared/components/IconButton';
import { SPACING } from '../../../shared/theme';
import { useStores } from '../../../store/hooks/useStores';
import type { OutboxItem } from '../../../sync/outbox/outboxItem';
import { useItemSummary } from '../hooks/useItemSummary';

/** A failed or rejected item with its reason and the ways out. */
export function ProblemItemCard({
  item,
  onDiscard,
}: {
  item: OutboxItem;
  onDiscard: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { sender } = useStores().sync;
  const { icon, title, detail, openTarget } = useItemSummary(item);
  const isFailed = item.status === 'failed';
  return (
    <Card>
      <View style={styles.summary}>
        <Disc icon={icon} tone="danger" />
        <View style={styles.texts}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={3}>
            {detail}
          </AppText>
          <AppText variant="caption" color="danger">
            {isFailed
              ? t('outbox.failed')
              : translateErrorCode(t, item.errorCode)}
          </AppText>
        </View>
        {openTarget && (
          <IconButton
            icon="delete-outline"
            label={t('outbox.discard.action')}
            onPress={onDiscard}
          />
        )}
      </View>
      <EqualColumns>
        <Button
          variant="neutral"
          label={openTarget ? t('outbox.view') : t('outbox.discard.action')}
          onPress={openTarget ?? onDiscard}
        />
        {isFailed && (
          <Button
            variant="outlined"
            icon="refresh"
            label={t('outbox.tryAgain')}
            onPress={() => void sender.retryItem(item.id)}
          />
        )}
      </EqualColumns>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
