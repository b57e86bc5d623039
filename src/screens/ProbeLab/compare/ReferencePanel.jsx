import { useCallback } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { Badge } from '../../../components/Badge';
import { MediaView } from '../../../components/media/MediaView';
import { useTheme } from '../../../context/ThemeContext';
import { useBackAction } from '../parts/useBackAction';
import { selectView } from '../session/labSelectors';
import { useLabSelector, useLabSession } from '../session/LabSessionContext';
import { useReferenceMedia } from './useReferenceMedia';

/** Compare's second half: the reference clip for the current view and case. */
export function ReferencePanel({ style }) {
  const { colors } = useTheme();
  const session = useLabSession();
  const view = useLabSelector(selectView);
  const { mediaId, showsOtherHeart } = useReferenceMedia();
  useBackAction(
    useCallback(() => session.setState({ isComparing: false }), [session]),
  );
  return (
    <View style={[style, { borderColor: colors.border }]}>
      <MediaView
        testID="reference-clip"
        mediaId={mediaId}
        accessibilityLabel={`Reference: ${view.name}`}
        isFilling
      />
      {showsOtherHeart && (
        <Badge
          label="Normal heart"
          tone="caution"
          style={tw`absolute left-2 top-9`}
        />
      )}
    </View>
  );
}
