import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { FloatingBar } from '../../../design-system/components/FloatingBar';
import { useLayout } from '../../../design-system/layout';
import { useClearOfMainButton } from '../../../design-system/mainButton';
import { sizes, space } from '../../../design-system/tokens/space';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { dismissProblem, hideToast } from '../../../shared/redux/session/toastSlice';
import { undo } from '../../../shared/redux/work/undo';

function Bars({ bottom }: { bottom: number }) {
  const dispatch = useAppDispatch();
  const { margin } = useLayout();
  const { toast, problems } = useAppSelector(state => state.toasts);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => dispatch(hideToast()), toast.until - Date.now());
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  const { dock, content, rise } = useClearOfMainButton();
  const { change, undone } = toast ?? {};
  return (
    <View {...dock} style={[styles.dock, { bottom, left: margin, right: margin }]}>
      <View {...content} style={[styles.stack, { marginBottom: rise }]}>
        {problems.map(message => (
          <FloatingBar
            key={message}
            urgent
            message={message}
            action={{ label: 'Dismiss', onPress: () => dispatch(dismissProblem(message)) }}
          />
        ))}
        {toast && toast.until > Date.now() && (
          <FloatingBar
            message={toast.message}
            action={
              change?.steps.length
                ? { label: undone ? 'Redo' : 'Undo', onPress: () => dispatch(undo(change, undone)) }
                : undefined
            }
          />
        )}
      </View>
    </View>
  );
}

/** Toasts show on the screen in front, and never over a sheet or a main button. */
export function Toasts({ bottom }: { bottom: number }) {
  const any = useAppSelector(({ toasts }) => !!toasts.toast || toasts.problems.length > 0);
  return useIsFocused() && any ? <Bars bottom={bottom} /> : null;
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', alignItems: 'center', pointerEvents: 'box-none' },
  stack: { width: '100%', maxWidth: sizes.sheet, gap: space.sm, pointerEvents: 'box-none' },
});
