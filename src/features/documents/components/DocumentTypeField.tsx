import { DOCUMENT_TYPES, type DocumentType } from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../../shared/components/ChoiceSheet';
import { PickerField } from '../../../shared/components/PickerField';

const TYPE_ICONS = {
  delivery_note: 'truck-delivery-outline',
  invoice: 'receipt-text-outline',
  order: 'clipboard-text-outline',
  other: 'file-document-outline',
} as const;

interface DocumentTypeFieldProps {
  value: DocumentType;
  onChange: (type: DocumentType) => void;
}

export function DocumentTypeField({
  value,
  onChange,
}: DocumentTypeFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectType(type: DocumentType): void {
    setIsSheetOpen(false);
    onChange(type);
  }

  return (
    <>
      <PickerField
        label={t('documents.type')}
        valueText={t(`documents.types.${value}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={t('documents.type')}
          choices={DOCUMENT_TYPES.map(type => ({
            value: type,
            title: t(`documents.types.${type}`),
            icon: TYPE_ICONS[type],
          }))}
          selectedValue={value}
          onSelect={selectType}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
