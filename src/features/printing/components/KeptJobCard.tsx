import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Disc } from '../../../shared/components/Disc';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { SPACING } from '../../../shared/theme';
import { joinParts } from '../../../shared/utils/joinParts';
import { useNow } from '../../../store/hooks/useNow';
import { useStores } from '../../../store/hooks/useStores';
import type { PrintJob } from '../../../store/printing/PrintJobs';
import { usePrint } from '../hooks/usePrint';
import { usePrinterStatus } from '../hooks/usePrinterStatus';
import { DiscardJobButton } from './DiscardJobButton';

/** A kept job for another document than the one in the preview. */
export function KeptJobCard({ job }: { job: PrintJob }): ReactElement {
  const { t } = useTranslation();
  const { printJobs } = useStores();
  const { printer, bluetoothProblem, isBusy } = usePrinterStatus();
  const runPrint = usePrint({ showsFailure: false });
  const time = useFormatter().formatShortTime(job.createdAt, useNow());
  return (
    <Card>
      <View style={styles.header}>
        <Disc icon="printer-off-outline" tone="warning" />
        <View style={styles.texts}>
          <AppText variant="heading" numberOfLines={2}>
            {job.subject}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {joinParts([t(`printing.templates.${job.template}`), time])}
          </AppText>
          <AppText variant="captionStrong" color="warning">
            {t(`printing.failures.${job.failure}.title`)}
          </AppText>
        </View>
      </View>
      <EqualColumns>
        <DiscardJobButton jobKey={job.key} />
        <Button
          variant="outlined"
          icon="refresh"
          label={t('printing.retry')}
          isDisabled={!printer || bluetoothProblem !== null || isBusy}
          onPress={() => runPrint(() => printJobs.printJob(job))}
        />
      </EqualColumns>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
