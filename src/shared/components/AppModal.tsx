import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { ToastHost } from './ToastHost';

interface AppModalProps {
  children: ReactNode;
  isTransparent?: boolean;
  /** Called by Android's back button. */
  onClose: () => void;
}

/** An edge-to-edge modal that belongs to the screen that mounts it. */
export function AppModal({
  children,
  isTransparent,
  onClose,
}: AppModalProps): ReactElement {
  // A native modal also covers any screen opened later, such as a tapped notification's.
  const isScreenFocused = useIsFocused();
  return (
    <Modal
      visible={isScreenFocused}
      transparent={isTransparent}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
      <ToastHost />
    </Modal>
  );
}
