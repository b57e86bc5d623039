import Crosshair from 'lucide-react-native/icons/crosshair';
import Lasso from 'lucide-react-native/icons/lasso';
import MoveDiagonal from 'lucide-react-native/icons/move-diagonal';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Spline from 'lucide-react-native/icons/spline';
import TriangleRight from 'lucide-react-native/icons/triangle-right';

export const TOOL_DESCRIPTIONS = {
  distance: {
    label: 'Distance',
    icon: MoveDiagonal,
    instruction: 'Drag from one edge to the other.',
  },
  border: {
    label: 'Trace',
    icon: Lasso,
    instruction: 'Draw round the chamber, from hinge to hinge.',
  },
  depth: {
    label: 'Depth',
    icon: MoveVertical,
    instruction: 'Drag from one line of the M-mode to another.',
  },
  time: {
    label: 'Time',
    icon: MoveHorizontal,
    instruction: 'Drag from the start of the event to its end.',
  },
  velocity: {
    label: 'Peak',
    icon: Crosshair,
    instruction: 'Tap the tip of a wave.',
  },
  envelope: {
    label: 'Trace',
    icon: Spline,
    instruction: 'Draw round one wave, from baseline to baseline.',
  },
  slope: {
    label: 'Slope',
    icon: TriangleRight,
    instruction: 'Drag from the peak down the falling edge.',
  },
};
