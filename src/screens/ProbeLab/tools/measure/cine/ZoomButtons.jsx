import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { View } from 'react-native';
import tw from 'twrnc';
import { IconButton } from '../../../../../components/IconButton';
import { isStripMode } from '../../../../../simulator/imaging/modes/modeSettings';
import {
  useLabSelector,
  useLabSession,
} from '../../../session/LabSessionContext';
import { findNextZoom, stepZoom } from './zoomActions';

function ZoomButton({ sign, ...buttonProps }) {
  const session = useLabSession();
  const isAtLimit = useLabSelector(
    state => findNextZoom(state, sign) === undefined,
  );
  return (
    <IconButton
      variant="filled"
      disabled={isAtLimit}
      onPress={() => stepZoom(session, sign)}
      {...buttonProps}
    />
  );
}

/** In the bottom corners of the sector's rectangle. Zoom out appears once there is something to undo. */
export function ZoomButtons({ layout }) {
  const canZoomOut = useLabSelector(
    state => findNextZoom(state, -1) !== undefined,
  );
  // Side by side, the two would cover the depth scale of a strip's small sector.
  const hasStrip = useLabSelector(state => isStripMode(state.mode));
  return (
    <View
      pointerEvents="box-none"
      style={tw.style('absolute flex-row items-end justify-end gap-1.5 p-1.5', {
        width: layout.width,
        height: layout.height,
      })}
    >
      {canZoomOut && (
        <ZoomButton
          testID="zoom-out"
          sign={-1}
          icon={ZoomOut}
          accessibilityLabel="Zoom out"
          style={hasStrip && tw`mr-auto`}
        />
      )}
      <ZoomButton
        testID="zoom-in"
        sign={1}
        icon={ZoomIn}
        accessibilityLabel="Zoom in"
      />
    </View>
  );
}
