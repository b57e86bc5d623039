import Crosshair from 'lucide-react-native/icons/crosshair';
import Eye from 'lucide-react-native/icons/eye';
import Orbit from 'lucide-react-native/icons/orbit';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import tw from 'twrnc';
import { ToolButton } from '../../../components/ToolButton';
import {
  animateToTarget,
  resetPose,
  toggleSeeInside,
} from '../session/labActions';
import {
  selectHasGuidance,
  selectIsFreePractice,
} from '../session/labSelectors';
import { useLabSelector, useLabSession } from '../session/LabSessionContext';

const getCornerStyle = corner =>
  tw`absolute min-w-16 bg-gray-950/80 px-1.5 ${corner}`;

/** The buttons in the mannequin's four corners. Orbit is a mode, so that it never competes with a probe drag. */
export function MannequinButtons() {
  const session = useLabSession();
  const isSeeInside = useLabSelector(state => state.isSeeInside);
  const isOrbiting = useLabSelector(state => state.isOrbiting);
  const hasGuidance = useLabSelector(selectHasGuidance);
  const isFreePractice = useLabSelector(selectIsFreePractice);
  return (
    <>
      {isSeeInside && (
        <ToolButton
          testID="orbit-toggle"
          icon={Orbit}
          label="Orbit"
          accessibilityHint="While on, dragging turns the camera instead of sliding the probe"
          isSelected={isOrbiting}
          onPress={() => session.setState({ isOrbiting: !isOrbiting })}
          style={getCornerStyle('left-1 top-1')}
        />
      )}
      {isFreePractice && (
        <ToolButton
          testID="show-target"
          icon={Crosshair}
          label="Show me"
          accessibilityHint="Moves the probe to this view"
          onPress={() => animateToTarget(session)}
          style={getCornerStyle('right-1 top-1')}
        />
      )}
      {hasGuidance && (
        <ToolButton
          testID="see-inside-toggle"
          icon={Eye}
          label="See inside"
          isSelected={isSeeInside}
          onPress={() => toggleSeeInside(session)}
          style={getCornerStyle('bottom-1 left-1')}
        />
      )}
      {isOrbiting ? (
        <ToolButton
          testID="reset-camera"
          icon={SwitchCamera}
          label="Reset camera"
          onPress={() =>
            session.setState({ cameraOrbit: null, isOrbiting: false })
          }
          style={getCornerStyle('bottom-1 right-1')}
        />
      ) : (
        <ToolButton
          testID="reset-pose"
          icon={RotateCcw}
          label="Reset pose"
          onPress={() => resetPose(session)}
          style={getCornerStyle('bottom-1 right-1')}
        />
      )}
    </>
  );
}
