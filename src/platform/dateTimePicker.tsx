import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import { ConfirmSheet } from '../shared/components/ConfirmSheet';
import type { DateTimePickerProps } from '../shared/services/nativeViews';
import { useTheme } from '../shared/theme';

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'ios' ? (
    <WheelSheet {...props} />
  ) : (
    <AndroidDialogs {...props} />
  );
}

function WheelSheet({
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  const [date, setDate] = useState(new Date(value));
  return (
    <ConfirmSheet
      title={title}
      confirmLabel={t('common.set')}
      onConfirm={() => onConfirm(date.toISOString())}
      onClose={onCancel}
    >
      <NativePicker
        mode="datetime"
        display="spinner"
        value={date}
        locale={i18n.language}
        timeZoneName={getTimeZone()}
        themeVariant={theme.name === 'night' ? 'dark' : 'light'}
        onValueChange={(_event, newDate) => setDate(newDate)}
        style={styles.wheel}
      />
    </ConfirmSheet>
  );
}

/** Android has no combined picker, so the time dialog follows the date dialog. */
function AndroidDialogs({
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const openDialogs = useEffectEvent(() => {
    const options = {
      timeZoneName: getTimeZone(),
      is24Hour: true,
      onDismiss: onCancel,
    };
    DateTimePickerAndroid.open({
      ...options,
      mode: 'date',
      value: new Date(value),
      onValueChange: (_dateEvent, date) =>
        DateTimePickerAndroid.open({
          ...options,
          mode: 'time',
          value: date,
          onValueChange: (_timeEvent, dateTime) =>
            onConfirm(dateTime.toISOString()),
        }),
    });
  });
  useEffect(() => openDialogs(), []);
  return null;
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
