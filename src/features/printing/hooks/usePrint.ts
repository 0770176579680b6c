import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../shared/components/ToastHost';
import { useSave } from '../../../shared/hooks/useSave';
import type { PrintResult } from '../../../store/printing/PrintJobs';

/**
 * Returns a function that runs a print for a tap and reports its result in a toast.
 * With `showsFailure`, a failure gets one only when the driver has left the screen.
 */
export function usePrint({
  showsFailure,
}: {
  showsFailure: boolean;
}): (runPrint: () => Promise<PrintResult>) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runSave } = useSave();

  function reportResult(result: PrintResult): void {
    if (result === 'printed') {
      showToast('success', t('printing.printed'));
    } else if (!showsFailure || !navigation.isFocused()) {
      showToast('warning', t(`printing.failures.${result}.title`));
    }
  }

  return runPrint => runSave(() => runPrint().then(reportResult));
}
