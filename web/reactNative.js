// What `react-native` is in a browser.
export * from 'react-native-web';

// React Navigation's stack uses this where it exists. React Native has retired it, and
// react-native-web has no export of the name.
export const InteractionManager = undefined;
