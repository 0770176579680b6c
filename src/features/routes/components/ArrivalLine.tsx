import type { ArrivalEstimate, Stop } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Touchable } from '../../../shared/components/Touchable';
import { SIZE, SPACING } from '../../../shared/theme';
import type { AppNavigation } from '../../../shared/types/navigation';
import { joinParts } from '../../../shared/utils/joinParts';
import { useStores } from '../../../store/hooks/useStores';
import { useArrivalTexts } from '../hooks/useArrivalTexts';
import { AdviceLine } from '../../../shared/components/AdviceLine';

const PUNCTUALITY_TONES = {
  onTime: 'success',
  tight: 'warning',
  late: 'danger',
} as const;

interface ArrivalLineProps {
  stop: Stop;
  estimate: ArrivalEstimate;
  isCompact?: boolean;
}

/** The estimated arrival. When it is late, a tap prepares a message to dispatch. */
export function ArrivalLine({
  stop,
  estimate,
  isCompact,
}: ArrivalLineProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { messages } = useStores();
  const { summary, restNote, lateMessage } = useArrivalTexts(stop, estimate);
  const { punctuality } = estimate;
  const texts = (
    <>
      <AdviceLine
        icon="flag-checkered"
        tone={punctuality ? PUNCTUALITY_TONES[punctuality] : 'accent'}
        text={summary}
        isCompact={isCompact}
      />
      {!isCompact && estimate.restMin > 0 && (
        <AppText variant="caption" color="textSecondary">
          {restNote}
        </AppText>
      )}
    </>
  );
  if (punctuality !== 'late') {
    return texts;
  }

  function prepareLateMessage(): void {
    messages.addToDraft(lateMessage);
    navigation.navigate('Messages');
  }

  return (
    <Touchable
      label={joinParts([t('advice.arrival.tellDispatch'), summary], ', ')}
      onPress={prepareLateMessage}
      style={styles.lateRow}
    >
      {texts}
      <AppText variant="captionStrong" color="accent" style={styles.action}>
        {t('advice.arrival.tellDispatch')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target extends over the gaps to its neighbours.
  lateRow: {
    minHeight: SIZE.touchTarget,
    marginVertical: -SPACING.sm,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  action: { marginLeft: 'auto' },
});
