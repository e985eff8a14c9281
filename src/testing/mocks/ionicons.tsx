import { View } from 'react-native';

/** The real component loads its font and re-renders outside act(). */
export default function Ionicons({ name }: { name: string }) {
  return <View testID={`icon-${name}`} />;
}
