import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useKeyboardLowered } from '../keyboard';
import { Layer } from '../touch/Layer';
import { TapGuard } from '../touch/TapGuard';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A layer above everything, for a dialog or a picker. iOS shows only one at a time. */
export function Overlay({ label, onClose, children }: Props) {
  useKeyboardLowered();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <TapGuard>
          <Layer key={label}>{children}</Layer>
        </TapGuard>
      </GestureHandlerRootView>
    </Modal>
  );
}
