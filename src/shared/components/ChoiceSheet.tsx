import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../theme';
import type { IconName } from '../types/icons';
import { Button } from './Button';
import { RowGroup } from './Card';
import { Disc } from './Disc';
import { Icon } from './Icon';
import { Row } from './Row';
import { Sheet, type SheetProps } from './Sheet';

export interface Choice<Value extends string> {
  value: Value;
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
}

interface ChoiceSheetProps<Value extends string> extends Omit<
  SheetProps,
  'children' | 'footer'
> {
  choices: Choice<Value>[];
  /** Makes the choices radio buttons. Without it they are actions. */
  selectedValue?: Value | null;
  onSelect: (value: Value) => void;
}

export function ChoiceSheet<Value extends string>({
  choices,
  selectedValue,
  onSelect,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const isRadioGroup = selectedValue !== undefined;
  return (
    <Sheet
      {...sheetProps}
      footer={
        <Button
          variant="neutral"
          label={t('common.goBack')}
          onPress={sheetProps.onClose}
        />
      }
    >
      <RowGroup>
        {choices.map(({ value, title, detail, icon, tone }) => (
          <Row
            key={value}
            title={title}
            detail={detail}
            leading={icon && <Disc icon={icon} tone={tone} />}
            trailing={
              isRadioGroup ? (
                <RadioMark isChecked={value === selectedValue} />
              ) : undefined
            }
            selection={
              isRadioGroup
                ? { role: 'radio', isChecked: value === selectedValue }
                : undefined
            }
            onPress={() => onSelect(value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export function RadioMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return isChecked ? (
    <Icon name="radiobox-marked" color="accent" />
  ) : (
    <Icon name="radiobox-blank" color="textSecondary" />
  );
}
