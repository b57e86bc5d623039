import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

/** Changes the window's size in points, as a rotation or a split screen does. */
export function resizeWindow(width, height) {
  const size = { ...Dimensions.get('window'), width, height };
  act(() => Dimensions.set({ window: size, screen: size }));
}
