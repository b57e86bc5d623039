import { Dimensions } from 'react-native';

const PHONE_SIZE = { width: 390, height: 844, scale: 2, fontScale: 1 };

beforeEach(() => Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE }));
