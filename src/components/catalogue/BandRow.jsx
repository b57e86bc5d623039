import { View } from 'react-native';
import tw from 'twrnc';
import { useWindowSize } from '../../hooks/useWindowSize';
import { AppText } from '../AppText';
import { BandSwatch } from './BandSwatch';

/** In points at a font scale of 1: space for the swatch and one long word. */
const MIN_LABEL_WIDTH = 84;

/** A band's name and range. If the name has too little space beside it, the range moves whole to the next line. */
export function BandRow({ band, rangeText, isCurrent, style, ...viewProps }) {
  const { fontScale } = useWindowSize();
  return (
    <View
      accessible
      style={[tw`flex-row flex-wrap items-center gap-x-2`, style]}
      {...viewProps}
    >
      <View
        style={tw.style('grow flex-row items-center gap-2', {
          width: MIN_LABEL_WIDTH * fontScale,
        })}
      >
        <BandSwatch tone={band.tone} />
        <AppText
          variant={isCurrent ? 'label' : 'caption'}
          tone={isCurrent ? 'default' : 'muted'}
          style={tw`shrink`}
        >
          {band.label}
        </AppText>
      </View>
      <AppText variant="label" isTabular style={tw`ml-auto text-right`}>
        {rangeText}
      </AppText>
    </View>
  );
}
