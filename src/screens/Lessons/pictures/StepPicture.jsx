import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { MediaView } from '../../../components/media/MediaView';
import { getPictureMediaId } from '../../../content/lessons/pictureMedia';
import { usePlatform } from '../../../context/PlatformContext';
import { Illustration } from '../illustrations/Illustration';
import { TrueCallipers } from './TrueCallipers';
import { ComparisonPicture } from './ComparisonPicture';

/** With `isQuestion`, no label names anything in the picture. */
export function StepPicture({
  picture,
  description,
  clinicalNote,
  isActive,
  isQuestion = false,
}) {
  const { clinicalMedia } = usePlatform();
  if (picture.illustrationId) {
    return (
      <Card style={tw`overflow-hidden`}>
        <Illustration illustrationId={picture.illustrationId} />
      </Card>
    );
  }
  if (picture.options) {
    return (
      <ComparisonPicture
        {...picture}
        description={description}
        isActive={isActive}
      />
    );
  }
  const { lengthIds } = picture;
  const mediaId = getPictureMediaId(picture, clinicalMedia);
  return (
    <View style={tw`gap-2`}>
      <Card style={tw`overflow-hidden`}>
        <MediaView
          testID="lesson-media"
          mediaId={mediaId}
          accessibilityLabel={description}
          markedStructureId={picture.markedStructureId}
          areLabelsVisible={isQuestion || lengthIds ? false : undefined}
          isActive={isActive}
        />
        {lengthIds && <TrueCallipers picture={picture} />}
      </Card>
      {clinicalNote && mediaId === picture.clinicalMediaId && (
        <AppText variant="caption" tone="muted">
          {clinicalNote}
        </AppText>
      )}
    </View>
  );
}
