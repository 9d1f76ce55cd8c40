import { Platform } from 'react-native';

/** Props that only react-native-web knows. A phone's views do without them. */
export const inBrowser = (props: object): object => (Platform.OS === 'web' ? props : {});
