import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';

export function CancelledRouteBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="danger"
      icon="cancel"
      text={t('routes.ended.cancelled.text')}
    />
  );
}
