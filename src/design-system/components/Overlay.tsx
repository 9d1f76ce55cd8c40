import { createContext, useEffect, useState, type ReactNode } from 'react';
import { Modal, Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';
import { useKeyboardLowered } from '../keyboard';
import { flow, TextCap } from '../layout';
import { Layer } from '../touch/Layer';
import { Rollover } from '../touch/rollover';
import { TapGuard } from '../touch/TapGuard';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Android gives a dialog's window the focus a few frames after showing it, and does not say when. */
const WINDOW_FOCUS_MS = 200;

/** Whether a field that took the focus now would get its keyboard. */
export const KeyboardReady = createContext(true);

/**
 * A `Modal` is a view controller on iOS, which refuses one while another is shown or leaving and
 * then takes no more touches. This is a plain view over the window, so any number can come and go.
 */
function IosWindow({ onClose, children }: Props) {
  return (
    <FullWindowOverlay>
      {/* As in a `Modal`, a touch that nothing here takes goes no further. */}
      <View
        style={flow.fill}
        onStartShouldSetResponder={() => true}
        onAccessibilityEscape={onClose}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}

function ModalWindow({ label, onClose, children }: Props) {
  const [shown, setShown] = useState(false);
  const [ready, setReady] = useState(Platform.OS !== 'android');
  useEffect(() => {
    if (!shown || ready) return;
    const timer = setTimeout(() => setReady(true), WINDOW_FOCUS_MS);
    return () => clearTimeout(timer);
  }, [ready, shown]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onShow={ready ? undefined : () => setShown(true)}
      onRequestClose={onClose}
    >
      <KeyboardReady value={ready}>{children}</KeyboardReady>
    </Modal>
  );
}

const Window = Platform.OS === 'ios' ? IosWindow : ModalWindow;

/** A layer above everything, for a dialog or a picker. One may open over another. */
export function Overlay({ label, onClose, children }: Props) {
  useKeyboardLowered();
  return (
    <Window label={label} onClose={onClose}>
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <TapGuard>
          <Layer key={label} overlay>
            <Rollover value={false}>
              <TextCap value={Infinity}>{children}</TextCap>
            </Rollover>
          </Layer>
        </TapGuard>
      </GestureHandlerRootView>
    </Window>
  );
}
