import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import type { AppNavigation } from '../../../shared/types/navigation';
import { joinParts } from '../../../shared/utils/joinParts';
import { useActiveDriver } from '../../../store/hooks/useProfile';
import { useStoredValue } from '../../../store/hooks/useStoredValue';
import { useStores } from '../../../store/hooks/useStores';

/** Leads the active driver back to each document that was captured but not sent. */
export function DraftBanners(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const driverId = useActiveDriver()?.id;
  const drafts = useStoredValue(useStores().documentDrafts.drafts).filter(
    draft => draft.driverId === driverId,
  );

  return (
    <>
      {drafts.map(({ target, type, pages }) => (
        <Banner
          key={target?.stopId ?? ''}
          tone="warning"
          icon="file-document-edit-outline"
          title={t('documents.draft.title')}
          text={joinParts(
            [
              joinParts([
                t(`documents.types.${type}`),
                t('proof.counts.document', { count: pages.length }),
              ]),
              target?.stopName,
            ],
            '\n',
          )}
          action={{
            label: t('documents.draft.open'),
            onPress: () => navigation.navigate('CaptureDocument', target),
          }}
        />
      ))}
    </>
  );
}
