import { Image, View } from 'react-native';
import tw from 'twrnc';
import { getMediaAsset } from '../../../content/media';
import { Illustration } from '../illustrations/Illustration';

const ASPECT_RATIO = 4 / 3;

/** `picture` names an illustration or an app-authored image. It is decorative. */
export function Thumbnail({ picture, style }) {
  return (
    <View
      aria-hidden
      style={[
        tw.style('overflow-hidden rounded-lg', { aspectRatio: ASPECT_RATIO }),
        style,
      ]}
    >
      {picture.illustrationId ? (
        <Illustration illustrationId={picture.illustrationId} isThumbnail />
      ) : (
        <Image
          source={getMediaAsset(picture.mediaId)?.source}
          style={tw`absolute h-full w-full bg-black`}
        />
      )}
    </View>
  );
}
