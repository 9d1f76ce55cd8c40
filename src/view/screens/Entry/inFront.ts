import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** The entry sheet is in sight. Only small parts read this, so that opening it redraws little. */
export const InFront = createContext(false);

/** Gives Android's Back button to the sheet while it is in sight. */
export function BackButton({ onPress }: { onPress: () => void }) {
  const inFront = useContext(InFront);
  const onBack = useEffectEvent(onPress);
  useEffect(() => {
    if (!inFront || Platform.OS !== 'android') return;
    const watch = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => watch.remove();
  }, [inFront]);
  return null;
}
