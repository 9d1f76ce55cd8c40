import { useIsFocused } from '@react-navigation/native';
import takeRight from 'lodash-es/takeRight';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { FloatingBar } from '../../../design-system/components/FloatingBar';
import { useLayout } from '../../../design-system/layout';
import { useClearOfMainButton } from '../../../design-system/mainButton';
import { sizes, space } from '../../../design-system/tokens/space';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { dismissProblem, hideToast } from '../../../shared/redux/session/toastSlice';
import { undo } from '../../../shared/redux/work/undo';
import { useFailures } from '../photos/useFailures';

/** The others come into sight as these are dismissed, so that they never bury the screen. */
const MOST_PROBLEMS = 2;

interface Props {
  bottom: number;
  /** Where their room begins, if not at the page's margin. */
  left?: number;
}

function Bars({ bottom, left }: Props) {
  const dispatch = useAppDispatch();
  const { margin } = useLayout();
  const { toast, problems } = useAppSelector(state => state.toasts);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => dispatch(hideToast()), toast.until - Date.now());
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  const { dock, content, rise } = useClearOfMainButton();
  const { change, undone, photos } = toast ?? {};
  const failed = useFailures();
  return (
    <View {...dock} style={[styles.dock, { bottom, left: left ?? margin, right: margin }]}>
      <View {...content} style={[styles.stack, { marginBottom: rise }]}>
        {failed && (
          <FloatingBar
            urgent
            message={failed.message}
            action={
              failed.open
                ? { label: 'Show', onPress: failed.open }
                : { label: 'Dismiss', onPress: failed.dismiss }
            }
          />
        )}
        {takeRight(problems, MOST_PROBLEMS - (failed ? 1 : 0)).map(message => (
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
              change && (change.steps.length > 0 || photos)
                ? {
                    label: undone ? 'Redo' : 'Undo',
                    onPress: () => dispatch(undo(change, undone, photos)),
                  }
                : undefined
            }
          />
        )}
      </View>
    </View>
  );
}

/** Toasts show on the screen in front, and never over a sheet or a main button. */
export function Toasts(props: Props) {
  const any = useAppSelector(
    ({ toasts, photos }) =>
      !!toasts.toast || toasts.problems.length > 0 || photos.failures.some(each => !each.inForm),
  );
  return useIsFocused() && any ? <Bars {...props} /> : null;
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', alignItems: 'center', pointerEvents: 'box-none' },
  stack: { width: '100%', maxWidth: sizes.sheet, gap: space.sm, pointerEvents: 'box-none' },
});
