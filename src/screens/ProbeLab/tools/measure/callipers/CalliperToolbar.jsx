import Crosshair from 'lucide-react-native/icons/crosshair';
import Eraser from 'lucide-react-native/icons/eraser';
import Lasso from 'lucide-react-native/icons/lasso';
import MoveDiagonal from 'lucide-react-native/icons/move-diagonal';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Spline from 'lucide-react-native/icons/spline';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Undo from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import tw from 'twrnc';
import { ToolButton } from '../../../../../components/ToolButton';
import { listToolIds } from '../../../../../simulator/measurement/tools';
import {
  useLabSelector,
  useLabSession,
} from '../../../session/LabSessionContext';
import { listShownCallipers, selectToolId } from '../measureSelectors';
import {
  chooseTool,
  clearShownCallipers,
  undoCalliperChange,
} from './calliperActions';
import { TOOL_DESCRIPTIONS } from './toolDescriptions';

const TOOL_ICONS = {
  distance: MoveDiagonal,
  border: Lasso,
  depth: MoveVertical,
  time: MoveHorizontal,
  velocity: Crosshair,
  envelope: Spline,
  slope: TriangleRight,
};

/** The mode's calliper tools, then Undo, Clear and `children`. */
export function CalliperToolbar({ children }) {
  const session = useLabSession();
  const mode = useLabSelector(state => state.mode);
  const chosenToolId = useLabSelector(selectToolId);
  const canUndo = useLabSelector(state => state.undoStack.length > 0);
  const canClear = useLabSelector(
    state => listShownCallipers(state).length > 0,
  );
  return (
    <View
      accessibilityRole="toolbar"
      style={tw`flex-row flex-wrap justify-between px-1.5 pt-1`}
    >
      <View style={tw`flex-row`}>
        {listToolIds(mode).map(toolId => (
          <ToolButton
            key={toolId}
            testID={`calliper-tool-${toolId}`}
            icon={TOOL_ICONS[toolId]}
            label={TOOL_DESCRIPTIONS[toolId].label}
            isSelected={toolId === chosenToolId}
            onPress={() => chooseTool(session, toolId)}
            style={tw`px-1.5`}
          />
        ))}
      </View>
      <View style={tw`flex-row`}>
        <ToolButton
          testID="calliper-undo"
          icon={Undo}
          label="Undo"
          disabled={!canUndo}
          onPress={() => undoCalliperChange(session)}
        />
        <ToolButton
          testID="calliper-clear"
          icon={Eraser}
          label="Clear"
          disabled={!canClear}
          onPress={() => clearShownCallipers(session)}
        />
        {children}
      </View>
    </View>
  );
}
