import { View } from 'react-native';

/** Stands in for fiber's Canvas where there is no GL: it mounts none of its children. */
export function FakeCanvas() {
  return <View testID="fake-canvas" />;
}
