import moment from 'moment-timezone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../src/shared/components/ConfirmSheet';
import type { DateTimePickerProps } from '../../src/shared/services/nativeViews';

const INPUT_STYLE = { fontSize: 20, padding: 12 };

/** Stands in for the system picker with the browser's own input. */
export function BrowserDateTimePicker({
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(moment(value).format('YYYY-MM-DDTHH:mm'));
  return (
    <ConfirmSheet
      title={title}
      confirmLabel={t('common.set')}
      onConfirm={() => onConfirm(text ? moment(text).toISOString() : value)}
      onClose={onCancel}
    >
      <input
        type="datetime-local"
        value={text}
        onChange={event => setText(event.target.value)}
        style={INPUT_STYLE}
      />
    </ConfirmSheet>
  );
}
