import {
  TOTAL_FIELDS,
  WORKING_STATES,
  type StateTotals,
  type WorkingState,
} from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import {
  createThemedStyles,
  RADIUS,
  SPACING,
  useTheme,
} from '../../../shared/theme';
import { STATE_ICONS, STATE_TONES } from '../../../shared/theme/workingStates';
import { useIsShortWindow } from '../hooks/useIsShortWindow';

const STATE_ROWS = [WORKING_STATES.slice(0, 2), WORKING_STATES.slice(2)];

interface StateButtonsProps {
  selectedState: WorkingState | undefined;
  /** Today's totals. Without them the buttons are compact, as in a form. */
  totals?: StateTotals;
  onSelect: (state: WorkingState) => void;
}

export function StateButtons({
  selectedState,
  totals,
  onSelect,
}: StateButtonsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const isCompact = useIsShortWindow() || !totals;

  function renderButton(state: WorkingState): ReactElement {
    const isSelected = state === selectedState;
    const color = colors[STATE_TONES[state]];
    const name = t(`workingState.states.${state}`);
    return (
      <Touchable
        key={state}
        label={name}
        aria-selected={isSelected}
        onPress={() => onSelect(state)}
        style={[
          styles.button,
          !isCompact && styles.fullSizeButton,
          isSelected && { backgroundColor: color, borderColor: color },
        ]}
      >
        <View style={styles.icons}>
          <Icon
            name={STATE_ICONS[state]}
            color={isSelected ? 'onAccent' : STATE_TONES[state]}
            size={isCompact ? 28 : 44}
          />
          {isSelected && <Icon name="check-circle" color="onAccent" />}
        </View>
        <View>
          <AppText
            variant={isCompact ? 'button' : 'title'}
            color={isSelected ? 'onAccent' : 'text'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {name}
          </AppText>
          {totals && (
            <AppText
              variant="caption"
              color={isSelected ? 'onAccent' : 'textSecondary'}
              isTabular
            >
              {t('workingState.totalToday', {
                duration: formatter.formatHours(totals[TOTAL_FIELDS[state]]),
              })}
            </AppText>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      {STATE_ROWS.map((states, rowIndex) => (
        <EqualColumns key={rowIndex}>{states.map(renderButton)}</EqualColumns>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { gap: SPACING.sm },
  button: {
    flexGrow: 1,
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fullSizeButton: { gap: SPACING.xl, padding: SPACING.lg },
  icons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
