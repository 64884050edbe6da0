import { View } from 'react-native';

export default function Dot({ color, size = 8, testID }) {
  return <View testID={testID} style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }} />;
}
