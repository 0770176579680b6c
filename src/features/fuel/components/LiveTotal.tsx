import { parseLitres, parsePrice } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { SIZE } from '../../../shared/theme';
import { useFuelFormatter } from '../hooks/useFuelFormatter';
import type { RefuelControl } from '../refuelFormSchema';

/** The cost of what is typed so far, to compare with the pump's display. */
export function LiveTotal({
  control,
}: {
  control: RefuelControl;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFuelFormatter();
  const [litresText, priceText, currency] = useWatch({
    control,
    name: ['litres', 'pricePerLitre', 'currency'],
  });
  const litres = parseLitres(litresText);
  const price = parsePrice(priceText);
  const total =
    'value' in litres && 'value' in price
      ? formatter.formatCost({
          litres: litres.value,
          pricePerLitre: price.value,
          currency,
        })
      : null;
  return (
    <View accessible style={styles.total}>
      <AppText variant="label" color="textSecondary">
        {t('fuel.form.total')}
      </AppText>
      <View style={styles.amount}>
        <AppText
          variant="title"
          color={total ? 'text' : 'textSecondary'}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {total ?? '–'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  total: { flex: 1, alignItems: 'flex-end', justifyContent: 'space-between' },
  amount: {
    minHeight: SIZE.control,
    maxWidth: '100%',
    justifyContent: 'center',
  },
});
