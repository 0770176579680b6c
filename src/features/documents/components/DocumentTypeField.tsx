import { DOCUMENT_TYPES, type DocumentType } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../shared/components/ChoiceField';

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
  const choices = DOCUMENT_TYPES.map(type => ({
    value: type,
    title: t(`documents.types.${type}`),
    icon: TYPE_ICONS[type],
  }));
  return (
    <ChoiceField
      label={t('documents.type')}
      value={value}
      choices={choices}
      onChange={onChange}
    />
  );
}
