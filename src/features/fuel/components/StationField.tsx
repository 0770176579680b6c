import {
  normalizeStationName,
  type FuelDirective,
  type FuelDirectiveItem,
  type FuelRecord,
} from '@kilopost/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { ChoiceSheet } from '../../../shared/components/ChoiceSheet';
import { FormTextField } from '../../../shared/components/FormTextField';
import { Icon } from '../../../shared/components/Icon';
import { Pill } from '../../../shared/components/Pill';
import { SPACING } from '../../../shared/theme';
import { joinParts } from '../../../shared/utils/joinParts';
import { useFuelFormatter } from '../hooks/useFuelFormatter';
import { usePosition } from '../hooks/usePosition';
import { listStationSuggestions } from '../listStationSuggestions';
import type { RefuelControl } from '../refuelFormSchema';
import { RULE_APPEARANCES } from './StationRow';

const MAX_PILL_COUNT = 6;
/** Stations beyond these are found by typing. */
const MAX_CHOICE_COUNT = 20;

interface StationFieldProps {
  control: RefuelControl;
  /** The directive of the refuel's day. */
  directive: FuelDirective | null;
  records: FuelRecord[];
  /** Called when the driver picks a station where the vehicle has refuelled before. */
  onCurrencySuggested: (currency: string) => void;
  onSubmitEditing: () => void;
}

/** Accepts any name, offers the known ones, and shows what the directive says about the typed one. */
export function StationField({
  control,
  directive,
  records,
  onCurrencySuggested,
  onSubmitEditing,
}: StationFieldProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFuelFormatter();
  const { position } = usePosition();
  const { field } = useController({ control, name: 'station' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const suggestions = useMemo(
    () => listStationSuggestions(directive, position, records),
    [directive, position, records],
  );
  const query = normalizeStationName(field.value);
  const matches = suggestions.filter(({ normalizedName }) =>
    normalizedName.includes(query),
  );
  const exactMatch = matches.find(
    ({ normalizedName }) => normalizedName === query,
  );

  function describeItem(item: FuelDirectiveItem): string {
    return joinParts([
      t(`fuel.directive.${item.rule}`),
      formatter.formatStationFacts(item, position),
    ]);
  }

  function getHint(): string | undefined {
    if (exactMatch?.item) {
      return describeItem(exactMatch.item);
    }
    const isUnlisted = directive && query && !matches.some(({ item }) => item);
    return isUnlisted ? t('fuel.form.notListed') : undefined;
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function selectStation(name: string): void {
    setIsSheetOpen(false);
    field.onChange(name);
    const currency = suggestions.find(
      suggestion => suggestion.name === name,
    )?.currency;
    if (currency) {
      onCurrencySuggested(currency);
    }
  }

  return (
    <>
      <FormTextField
        control={control}
        name="station"
        label={t('fuel.form.station')}
        placeholder={t('fuel.form.stationPlaceholder')}
        hint={getHint()}
        action={
          suggestions.length > 0
            ? {
                icon: 'chevron-down',
                label: t('fuel.form.chooseStation'),
                onPress: openSheet,
              }
            : undefined
        }
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={onSubmitEditing}
      />
      {!exactMatch && matches.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.pillStrip}
          contentContainerStyle={styles.pills}
        >
          {matches.slice(0, MAX_PILL_COUNT).map(({ name, item }) => (
            <Pill
              key={name}
              label={name}
              leading={
                item && (
                  <Icon
                    name={RULE_APPEARANCES[item.rule].icon}
                    color={RULE_APPEARANCES[item.rule].tone}
                    size={20}
                  />
                )
              }
              onPress={() => selectStation(name)}
            />
          ))}
        </ScrollView>
      )}
      {isSheetOpen && (
        <ChoiceSheet
          title={t('fuel.form.chooseStation')}
          choices={suggestions
            .slice(0, MAX_CHOICE_COUNT)
            .map(({ name, item }) =>
              item
                ? {
                    value: name,
                    title: name,
                    detail: describeItem(item),
                    ...RULE_APPEARANCES[item.rule],
                  }
                : {
                    value: name,
                    title: name,
                    detail: t('fuel.form.usedBefore'),
                    icon: 'history',
                  },
            )}
          selectedValue={exactMatch?.name ?? null}
          onSelect={selectStation}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pillStrip: { flexGrow: 0 },
  pills: { gap: SPACING.sm },
});
