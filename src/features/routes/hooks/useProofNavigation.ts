import { buildStopTarget, type ProofKind, type Stop } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { AppNavigation } from '../../../shared/types/navigation';

const SCREEN_NAMES = {
  document: 'CaptureDocument',
  scan: 'Scan',
  signature: 'Signature',
} as const;

/** Returns a function that opens the screen which collects proof for `stop`. */
export function useProofNavigation(
  stop: Stop,
): (kind: ProofKind, taskId?: string) => void {
  const navigation = useNavigation<AppNavigation>();
  return (kind, taskId) =>
    navigation.navigate(
      SCREEN_NAMES[kind],
      buildStopTarget(stop, kind, taskId),
    );
}
