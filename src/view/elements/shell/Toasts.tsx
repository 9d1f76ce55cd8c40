import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { FloatingBar } from '../../../design-system/components/FloatingBar';
import { useLayout } from '../../../design-system/layout';
import { space } from '../../../design-system/tokens/space';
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

  const { change, undone } = toast ?? {};
  return (
    <View style={[styles.stack, { bottom, left: margin, right: margin }]}>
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
  );
}

/** Toasts show on the screen in front, and never over a sheet. */
export function Toasts({ bottom }: { bottom: number }) {
  return useIsFocused() ? <Bars bottom={bottom} /> : null;
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', alignItems: 'center', gap: space.sm, pointerEvents: 'box-none' },
});
