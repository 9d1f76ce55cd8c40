import { Platform } from 'react-native';

export const motion = {
  quickMs: 200,
  pressedOpacity: 0.88,
  disabledOpacity: 0.5,
  pillSpring: { damping: 20, stiffness: 240 },
  useNativeDriver: Platform.OS !== 'web',
} as const;
