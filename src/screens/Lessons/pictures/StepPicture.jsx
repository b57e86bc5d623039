import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { MediaView } from '../../../components/media/MediaView';
import { getPictureMediaId } from '../../../content/lessons/pictureMedia';
import { usePlatform } from '../../../context/PlatformContext';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { Illustration } from '../illustrations/Illustration';
import { TrueCallipers } from './TrueCallipers';

/**
 * One illustration, still or clip. Without `hasLabels` nothing in it is named. `mediaProps` are passed to MediaView.
 * On a phone in landscape it fills its column, so that it never scrolls.
 */
export function StepPicture({
  picture,
  clinicalNote,
  hasLabels,
  ...mediaProps
}) {
  const { clinicalMedia } = usePlatform();
  const isFilling = useWindowSize().isPhoneLandscape;
  const { illustrationId, lengthIds, markedStructureId } = picture;
  const cardStyle = tw.style('overflow-hidden', isFilling && 'flex-1');
  if (illustrationId) {
    return (
      <Card style={cardStyle}>
        <Illustration illustrationId={illustrationId} isFilling={isFilling} />
      </Card>
    );
  }
  const mediaId = getPictureMediaId(picture, clinicalMedia);
  return (
    <View style={tw.style('gap-2', isFilling && 'flex-1')}>
      <Card style={cardStyle}>
        <MediaView
          testID="lesson-media"
          mediaId={mediaId}
          markedStructureId={markedStructureId}
          areLabelsVisible={hasLabels ? undefined : false}
          isFilling={isFilling}
          {...mediaProps}
        >
          {lengthIds && <TrueCallipers picture={picture} />}
        </MediaView>
      </Card>
      {clinicalNote && mediaId === picture.clinicalMediaId && (
        <AppText variant="caption" tone="muted">
          {clinicalNote}
        </AppText>
      )}
    </View>
  );
}
