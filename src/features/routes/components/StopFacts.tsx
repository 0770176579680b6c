import type { Stop } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { Row } from '../../../shared/components/Row';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { showToast } from '../../../shared/components/ToastHost';
import { useServices } from '../../../shared/services/ServicesContext';
import { joinParts } from '../../../shared/utils/joinParts';
import { useNavigationHandOff } from '../../navigationApps/useNavigationHandOff';
import { buildPhoneUrl } from '../buildPhoneUrl';
import { useStopTexts } from '../hooks/useStopTexts';

/** Address, time window, reference and contact of a stop. */
export function StopFacts({ stop }: { stop: Stop }): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const { navigateTo, appSheet } = useNavigationHandOff();
  const { kindText, windowText } = useStopTexts(stop);
  const phoneUrl = buildPhoneUrl(stop.contactPhone ?? '');

  async function callContact(url: string): Promise<void> {
    if (!(await links.openUrl(url))) {
      showToast('warning', t('stops.cannotCall'));
    }
  }

  return (
    <>
      <SectionLabel text={t('stops.details')} />
      <RowGroup>
        <Row
          title={
            stop.address.trim() ||
            `${stop.lat.toFixed(5)}, ${stop.lon.toFixed(5)}`
          }
          detail={t('stops.address')}
          trailing={
            <IconButton
              icon="navigation-variant"
              tone="accent"
              label={t('navigationApps.navigate')}
              onPress={() => navigateTo(stop)}
            />
          }
        />
        <Row
          title={windowText ?? t('stops.window.none')}
          detail={joinParts([t('stops.window.label'), kindText])}
        />
        {stop.reference ? (
          <Row title={stop.reference} detail={t('stops.reference')} />
        ) : null}
        {stop.contactPhone ? (
          <Row
            title={stop.contactPhone}
            detail={t('stops.contact')}
            trailing={
              phoneUrl && (
                <IconButton
                  icon="phone"
                  tone="accent"
                  label={t('stops.call')}
                  onPress={() => void callContact(phoneUrl)}
                />
              )
            }
          />
        ) : null}
      </RowGroup>
      {appSheet}
    </>
  );
}
