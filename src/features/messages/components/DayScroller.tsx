import type { MessageDay } from '@kilopost/domain';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../shared/components/AppText';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { showToast } from '../../../shared/components/ToastHost';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useServices } from '../../../shared/services/ServicesContext';
import { SPACING } from '../../../shared/theme';
import { useNow } from '../../../store/hooks/useNow';
import type { ThreadStore } from '../../../store/messages/ThreadStore';
import { formatMessageDay } from '../formatMessageDay';
import { useMessageDays } from '../hooks/useMessageDays';
import { DayButton } from './DayButton';

interface DayScrollerProps {
  threadStore: ThreadStore;
  isHorizontal?: boolean;
}

/** Lists the days that have messages, newest first. A tap opens the thread at that day. */
export function DayScroller({
  threadStore,
  isHorizontal,
}: DayScrollerProps): ReactElement {
  const { t } = useTranslation();
  const { logger } = useServices();
  const formatter = useFormatter();
  const now = useNow();
  const { days, isIncomplete } = useMessageDays(threadStore);
  const requestedTime = useStore(
    threadStore.store,
    state => state.requestedTime,
  );
  const [loadingDay, setLoadingDay] = useState<string | null>(null);

  async function jumpToDay({ day, firstSentAt }: MessageDay): Promise<void> {
    setLoadingDay(day);
    try {
      await threadStore.jumpToTime(firstSentAt);
    } catch (error) {
      logger.warn(`Could not load the messages of ${day}`, error);
      showToast('warning', t('messages.days.failed'));
    }
    setLoadingDay(latestDay => (latestDay === day ? null : latestDay));
  }

  return (
    <View style={[styles.scroller, !isHorizontal && styles.column]}>
      {!isHorizontal && <SectionLabel text={t('messages.days.open')} />}
      <FlashList
        horizontal={isHorizontal}
        data={days}
        keyExtractor={({ day }) => day}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <View style={isHorizontal ? styles.rowItem : styles.columnItem}>
            <DayButton
              title={formatMessageDay(t, formatter, item.firstSentAt, now)}
              detail={
                item.day === loadingDay
                  ? t('common.loading')
                  : t('messages.count', { count: item.messageCount })
              }
              isSelected={item.firstSentAt === requestedTime}
              onPress={() => void jumpToDay(item)}
            />
          </View>
        )}
      />
      {isIncomplete && (
        <AppText variant="caption" color="textSecondary">
          {t('messages.days.incomplete')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { gap: SPACING.sm },
  column: { flex: 1 },
  rowItem: { paddingRight: SPACING.sm },
  columnItem: { paddingBottom: SPACING.sm },
});
