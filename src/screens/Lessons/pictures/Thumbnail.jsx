import { Image, View } from 'react-native';
import tw from 'twrnc';
import { getMediaAsset } from '../../../content/media';
import { Illustration } from '../illustrations/Illustration';

const ASPECT_RATIO = 4 / 3;

/** `picture` names an illustration or an app-authored image. It is decorative. */
export function Thumbnail({ picture, width }) {
  const size = { width, height: width / ASPECT_RATIO };
  return (
    <View aria-hidden style={[tw`overflow-hidden rounded-lg`, size]}>
      {picture.illustrationId ? (
        <Illustration illustrationId={picture.illustrationId} isThumbnail />
      ) : (
        <Image
          source={getMediaAsset(picture.mediaId)?.source}
          style={[tw`bg-black`, size]}
        />
      )}
    </View>
  );
}
