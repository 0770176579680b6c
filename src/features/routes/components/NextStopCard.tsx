import type { Stop } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { TouchableCard } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { SPACING } from '../../../shared/theme';
import type { AppNavigation } from '../../../shared/types/navigation';
import { joinParts } from '../../../shared/utils/joinParts';
import { useStopTexts } from '../hooks/useStopTexts';
import { StopCardHeader } from './StopCardHeader';
import { WindowChip } from './WindowChip';

export function NextStopCard({ stop }: { stop: Stop }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { kindText, windowText } = useStopTexts(stop);
  const heading =
    stop.status === 'arrived' ? t('stops.current') : t('stops.next');
  return (
    <TouchableCard
      label={joinParts([heading, stop.name, stop.address, windowText], ', ')}
      onPress={() => navigation.navigate('StopDetail', { stopId: stop.id })}
      style={styles.card}
    >
      <StopCardHeader
        label={joinParts([heading, kindText])}
        chip={<WindowChip stop={stop} />}
      />
      <View>
        <AppText variant="title" numberOfLines={3}>
          {stop.name}
        </AppText>
        {stop.address ? (
          <AppText color="textSecondary" numberOfLines={3}>
            {stop.address}
          </AppText>
        ) : null}
      </View>
      <View style={styles.footer}>
        <Icon name="clock-outline" color="textSecondary" />
        <AppText
          variant={windowText ? 'title' : 'heading'}
          style={styles.window}
        >
          {windowText ?? t('stops.window.none')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {stop.tasks.length > 0
            ? t('stops.tasks.count', { count: stop.tasks.length })
            : t('stops.details')}
        </AppText>
        <Icon name="chevron-right" color="textSecondary" />
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  window: { flex: 1 },
});
