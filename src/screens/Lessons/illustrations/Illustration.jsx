import { memo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import tw from 'twrnc';
import {
  AreLabelsVisibleContext,
  useIllustrationColors,
} from './IllustrationContext';
import { ILLUSTRATIONS } from './drawings';

// Every drawing uses these units, which are about one point each on a phone.
const WIDTH = 320;
const HEIGHT = 240;

/** With `isFilling` it is letterboxed in its parent, instead of taking its own aspect ratio. */
function IllustrationView({
  illustrationId,
  isThumbnail = false,
  isFilling = false,
}) {
  const colors = useIllustrationColors();
  const { Drawing, description } = ILLUSTRATIONS.find(
    ({ id }) => id === illustrationId,
  );
  return (
    <View
      accessible={!isThumbnail}
      accessibilityRole="image"
      accessibilityLabel={description}
      style={[
        isFilling ? tw`flex-1` : { aspectRatio: WIDTH / HEIGHT },
        { backgroundColor: isThumbnail ? colors.panel : colors.ground },
      ]}
    >
      <AreLabelsVisibleContext value={!isThumbnail}>
        <Svg
          width="100%"
          height="100%"
          style={tw`absolute`}
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        >
          <Drawing />
        </Svg>
      </AreLabelsVisibleContext>
    </View>
  );
}

export const Illustration = memo(IllustrationView);
