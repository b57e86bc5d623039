import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../AppText';
import { BandSwatch } from './BandSwatch';

/** A band's name and range. If they do not fit on one line, the range moves whole to the next. */
export function BandRow({ band, rangeText, isCurrent, style, ...viewProps }) {
  return (
    <View
      accessible
      style={[tw`flex-row flex-wrap items-center gap-x-2`, style]}
      {...viewProps}
    >
      <View style={tw`max-w-full flex-row items-center gap-2`}>
        <BandSwatch tone={band.tone} />
        <AppText
          variant={isCurrent ? 'label' : 'caption'}
          tone={isCurrent ? 'default' : 'muted'}
          style={tw`shrink`}
        >
          {band.label}
        </AppText>
      </View>
      <AppText variant="label" isTabular style={tw`grow text-right`}>
        {rangeText}
      </AppText>
    </View>
  );
}
