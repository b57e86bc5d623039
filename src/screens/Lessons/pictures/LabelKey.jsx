import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { getPictureMediaId } from '../../../content/lessons/pictureMedia';
import { getClipOverlay } from '../../../content/views/overlays';
import { usePlatform } from '../../../context/PlatformContext';
import { FONT_FAMILIES } from '../../../theme/typography';
import { lowerFirstLetter } from '../../../utils/text';

const ABBREVIATION_STYLE = { fontFamily: FONT_FAMILIES.semibold };

/** Spells out the abbreviations that `picture` is labelled with. */
export function LabelKey({ picture }) {
  const { clinicalMedia } = usePlatform();
  const overlay = getClipOverlay(getPictureMediaId(picture, clinicalMedia));
  const namesByText = new Map(
    (overlay?.labels ?? [])
      .filter(({ text, name }) => text !== name)
      .map(({ text, name }) => [text, name]),
  );
  if (namesByText.size === 0) {
    return null;
  }
  return (
    <View
      accessible
      testID="lesson-label-key"
      style={tw`flex-row flex-wrap gap-x-3 gap-y-0.5`}
    >
      {[...namesByText.keys()].sort().map(text => (
        <AppText key={text} variant="caption" tone="muted">
          <AppText variant="caption" style={ABBREVIATION_STYLE}>
            {text}
          </AppText>
          {` ${lowerFirstLetter(namesByText.get(text))}`}
        </AppText>
      ))}
    </View>
  );
}
