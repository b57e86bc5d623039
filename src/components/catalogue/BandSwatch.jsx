import { View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../../context/ThemeContext';
import { BAND_COLORS } from '../../theme/bandColors';

/** A dot in the colour of a band's `tone`, unless `style` gives it another shape. */
export function BandSwatch({ tone, style = tw`h-2.5 w-2.5` }) {
  const backgroundColor = BAND_COLORS[useTheme().colorScheme][tone];
  return <View style={[tw`rounded-full`, { backgroundColor }, style]} />;
}
