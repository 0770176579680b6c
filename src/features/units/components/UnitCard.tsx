import type { UnitAttachment } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { Disc } from '../../../shared/components/Disc';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { SPACING } from '../../../shared/theme';
import type { AppNavigation } from '../../../shared/types/navigation';
import { joinParts } from '../../../shared/utils/joinParts';
import { useNow } from '../../../store/hooks/useNow';
import { useStores } from '../../../store/hooks/useStores';
import { UNIT_ICONS } from '../unitIcons';
import { DetachButton } from './DetachButton';
import { TemperatureChip } from './TemperatureChip';

export function UnitCard({
  attachment: { unit, attachedAt },
}: {
  attachment: UnitAttachment;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { sync, units } = useStores();
  const time = useFormatter().formatShortTime(attachedAt, useNow());
  const isUnconfirmed = useStore(sync.outbox.store, ({ items }) =>
    items.some(
      item =>
        item.kind === units.attachWrite.kind &&
        item.status !== 'rejected' &&
        units.attachWrite.parseItem(item)?.payload.unit.id === unit.id,
    ),
  );
  return (
    <Card>
      <View style={styles.header}>
        <Disc
          icon={UNIT_ICONS[unit.kind]}
          tone={isUnconfirmed ? 'warning' : 'accent'}
        />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="title" style={styles.number}>
              {unit.number}
            </AppText>
            {isUnconfirmed ? (
              <Chip
                tone="warning"
                icon="clock-outline"
                text={t('units.unconfirmed')}
              />
            ) : (
              <TemperatureChip unit={unit} />
            )}
          </View>
          <AppText variant="caption" color="textSecondary">
            {joinParts([
              t(`units.kinds.${unit.kind}`),
              t('units.attachedSince', { time }),
            ])}
          </AppText>
        </View>
      </View>
      <EqualColumns>
        <Button
          variant="neutral"
          label={t('temperatures.title')}
          onPress={() =>
            navigation.navigate('Temperatures', { unitId: unit.id })
          }
        />
        <DetachButton unit={unit} />
      </EqualColumns>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  number: { flexShrink: 1 },
});
