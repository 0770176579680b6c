import {
  getLoggedAttachments,
  isAttachmentOpen,
  type UnitAttachment,
} from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/components/Card';
import { Disc } from '../../../shared/components/Disc';
import { Row } from '../../../shared/components/Row';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { AppNavigation } from '../../../shared/types/navigation';
import { joinParts } from '../../../shared/utils/joinParts';
import { useNow } from '../../../store/hooks/useNow';
import { UNIT_ICONS } from '../unitIcons';

/** The dropped units whose temperature log is still on the device. */
export function DetachedUnitList({
  attachments,
}: {
  attachments: UnitAttachment[];
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const formatter = useFormatter();
  const now = useNow();
  const endedAttachments = getLoggedAttachments(attachments, now).filter(
    attachment => !isAttachmentOpen(attachment),
  );
  if (endedAttachments.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel text={t('units.recentlyDetached')} />
      <RowGroup>
        {endedAttachments.map(({ unit, detachedAt }) => (
          <Row
            key={unit.id}
            leading={<Disc icon={UNIT_ICONS[unit.kind]} tone="textSecondary" />}
            title={unit.number}
            detail={joinParts([
              t(`units.kinds.${unit.kind}`),
              detachedAt &&
                t('units.detachedAt', {
                  time: formatter.formatShortTime(detachedAt, now),
                }),
            ])}
            onPress={() =>
              navigation.navigate('Temperatures', { unitId: unit.id })
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
