import {
  normalizeStationName,
  type FuelDirective,
  type FuelRecord,
} from '@kilopost/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FormTextField } from '../../../shared/components/FormTextField';
import { useFuelFormatter } from '../hooks/useFuelFormatter';
import { usePosition } from '../hooks/usePosition';
import { listStationSuggestions } from '../listStationSuggestions';
import type { RefuelControl } from '../refuelFormSchema';
import { StationPills } from './StationPills';
import { StationSheet } from './StationSheet';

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

  function getHint(): string | undefined {
    if (exactMatch?.item) {
      return formatter.formatStationRule(exactMatch.item, position);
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
        <StationPills suggestions={matches} onSelect={selectStation} />
      )}
      {isSheetOpen && (
        <StationSheet
          suggestions={suggestions}
          position={position}
          selectedName={exactMatch?.name ?? null}
          onSelect={selectStation}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
