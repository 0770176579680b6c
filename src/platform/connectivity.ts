import NetInfo from '@react-native-community/netinfo';
import type { Connectivity, Lifecycle } from '../shared/services/device';
import { createEmitter } from '../shared/utils/emitter';

export function createConnectivity(lifecycle: Lifecycle): Connectivity {
  const changes = createEmitter<boolean>();
  let isConnected = true;

  // The reachability probe calls a third party and fails on private APNs.
  // `configure` drops listeners, so it must come first.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => {
    // An unknown state (null) counts as connected: a wasted attempt is better than none.
    const isNowConnected = state.isConnected !== false;
    if (isNowConnected !== isConnected) {
      isConnected = isNowConnected;
      changes.emit(isConnected);
    }
  });
  // iOS does not report changes that happened while the app was suspended.
  lifecycle.onChange(() => void NetInfo.refresh());

  return { isConnected: () => isConnected, onChange: changes.subscribe };
}
