import { useDeferredValue } from 'react';
import { Image, View } from 'react-native';
import tw from 'twrnc';
import { getMediaAsset } from '../../../content/media';
import { Illustration } from '../illustrations/Illustration';

const ASPECT_RATIO = 4 / 3;

/** `picture` names an illustration or an app-authored image. It is decorative. */
export function Thumbnail({ picture, style }) {
  // A drawing has dozens of SVG elements, so it is rendered after the list's first paint.
  const illustrationId = useDeferredValue(picture.illustrationId, null);
  return (
    <View
      aria-hidden
      style={[
        tw.style('overflow-hidden rounded-lg', { aspectRatio: ASPECT_RATIO }),
        style,
      ]}
    >
      {illustrationId && (
        <Illustration illustrationId={illustrationId} isThumbnail />
      )}
      {picture.mediaId && (
        <Image
          source={getMediaAsset(picture.mediaId)?.source}
          style={tw`absolute h-full w-full bg-black`}
        />
      )}
    </View>
  );
}
