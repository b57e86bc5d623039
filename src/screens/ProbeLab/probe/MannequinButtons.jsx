import Crosshair from 'lucide-react-native/icons/crosshair';
import Eye from 'lucide-react-native/icons/eye';
import Orbit from 'lucide-react-native/icons/orbit';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { View } from 'react-native';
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

const BUTTON_STYLE = tw`min-w-16 bg-gray-950/85 px-1.5`;

/**
 * The buttons in the corners of the mannequin. The lower right one is left free for the apical window, except in See inside.
 * Orbit is a mode, so that it never competes with a probe drag.
 */
export function MannequinButtons() {
  const session = useLabSession();
  const isSeeInside = useLabSelector(state => state.isSeeInside);
  const isOrbiting = useLabSelector(state => state.isOrbiting);
  const hasGuidance = useLabSelector(selectHasGuidance);
  const isFreePractice = useLabSelector(selectIsFreePractice);
  return (
    <View pointerEvents="box-none" style={tw`grow flex-row justify-between`}>
      <View
        pointerEvents="box-none"
        style={tw`items-start justify-between gap-1`}
      >
        {isOrbiting ? (
          <ToolButton
            testID="reset-camera"
            icon={SwitchCamera}
            label="Reset camera"
            onPress={() =>
              session.setState({ cameraOrbit: null, isOrbiting: false })
            }
            style={BUTTON_STYLE}
          />
        ) : (
          <ToolButton
            testID="reset-pose"
            icon={RotateCcw}
            label="Reset pose"
            onPress={() => resetPose(session)}
            style={BUTTON_STYLE}
          />
        )}
        {hasGuidance && (
          <ToolButton
            testID="see-inside-toggle"
            icon={Eye}
            label="See inside"
            isSelected={isSeeInside}
            onPress={() => toggleSeeInside(session)}
            style={BUTTON_STYLE}
          />
        )}
      </View>
      <View
        pointerEvents="box-none"
        style={tw`items-end justify-between gap-1`}
      >
        {isFreePractice && (
          <ToolButton
            testID="show-target"
            icon={Crosshair}
            label="Show me"
            accessibilityHint="Moves the probe to this view"
            onPress={() => animateToTarget(session)}
            style={BUTTON_STYLE}
          />
        )}
        {isSeeInside && (
          <ToolButton
            testID="orbit-toggle"
            icon={Orbit}
            label="Orbit"
            accessibilityHint="While on, dragging turns the camera instead of sliding the probe"
            isSelected={isOrbiting}
            onPress={() => session.setState({ isOrbiting: !isOrbiting })}
            style={BUTTON_STYLE}
          />
        )}
      </View>
    </View>
  );
}
