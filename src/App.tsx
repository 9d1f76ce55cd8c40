import { Text } from 'react-native';

export function App() {
  return <Text>Card Shop Point</Text>;
}
