import { isAttachmentOpen } from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import {
  LoadPlaceholder,
  StaleDataBanner,
} from '../../../shared/components/LoadState';
import { NoVehicleNotice } from '../../../shared/components/NoVehicleNotice';
import { Screen } from '../../../shared/components/Screen';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import type { Barcode } from '../../../shared/services/camera';
import { useCollection } from '../../../store/hooks/useCollection';
import { useProfile } from '../../../store/hooks/useProfile';
import { useStores } from '../../../store/hooks/useStores';
import { ScannerModal } from '../../camera/components/ScannerModal';
import { AttachField } from '../components/AttachField';
import { DetachedUnitList } from '../components/DetachedUnitList';
import { UnitCard } from '../components/UnitCard';
import { useAttachForm } from '../hooks/useAttachForm';

export function UnitsScreen(): ReactElement {
  const { t } = useTranslation();
  const vehicle = useProfile()?.vehicle;
  const attachments = useCollection(useStores().units.attachments);
  const form = useAttachForm();
  const [isScannerOpen, setIsScannerOpen] = useState(false);

  function attachScannedUnit({ value }: Barcode): void {
    setIsScannerOpen(false);
    form.attachByNumber(value);
  }

  if (vehicle === null) {
    return (
      <Screen title={t('units.title')}>
        <NoVehicleNotice text={t('units.noVehicleText')} />
      </Screen>
    );
  }
  const subtitle = vehicle && t('units.subtitle', { plate: vehicle.plate });
  if (!attachments.isLoaded) {
    return (
      <Screen title={t('units.title')} subtitle={subtitle}>
        <LoadPlaceholder status={attachments} cardCount={2} />
      </Screen>
    );
  }

  const openAttachments = attachments.data.filter(
    attachment =>
      isAttachmentOpen(attachment) && attachment.unit.id !== form.awaitedUnitId,
  );
  const footer = (
    <EqualColumns>
      <Button
        variant="outlined"
        icon="barcode-scan"
        label={t('units.scan.action')}
        isDisabled={form.isAttaching}
        onPress={() => setIsScannerOpen(true)}
      />
      <Button
        icon="link"
        label={t('units.attach.action')}
        isBusy={form.isAttaching}
        onPress={() => form.attachByNumber(form.text)}
      />
    </EqualColumns>
  );
  return (
    <Screen title={t('units.title')} subtitle={subtitle} footer={footer}>
      <StaleDataBanner status={attachments} />
      {/* The field comes first, so that the keyboard leaves its suggestions visible. */}
      <AttachField
        form={form}
        attachedUnitIds={openAttachments.map(({ unit }) => unit.id)}
      />
      {openAttachments.length === 0 ? (
        <EmptyState
          icon="truck-trailer"
          title={t('units.empty.title')}
          text={t('units.empty.text')}
        />
      ) : (
        <SectionLabel text={t('units.attached')} />
      )}
      {openAttachments.map(attachment => (
        <UnitCard key={attachment.unit.id} attachment={attachment} />
      ))}
      <DetachedUnitList attachments={attachments.data} />
      {isScannerOpen && (
        <ScannerModal
          title={t('units.scan.title')}
          onScan={attachScannedUnit}
          onClose={() => setIsScannerOpen(false)}
        />
      )}
    </Screen>
  );
}
