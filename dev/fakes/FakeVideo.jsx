import { View } from 'react-native';

/** Stands in for react-native-video: a View that carries the player's props. */
export function FakeVideo(videoProps) {
  return <View testID="fake-video" {...videoProps} />;
}
