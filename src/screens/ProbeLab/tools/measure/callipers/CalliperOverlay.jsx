import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Rect } from 'react-native-svg';
import { useSelector } from 'react-redux';
import tw from 'twrnc';
import {
  ANNOTATION_COLOR,
  ImageLabel,
} from '../../../../../components/media/ImageLabel';
import {
  getLabelBounds,
  removeOverlappingLabels,
} from '../../../../../components/media/labelBounds';
import { useTheme } from '../../../../../context/ThemeContext';
import { selectUnitSystem } from '../../../../../redux/features/preferencesSlice';
import { isSpectralMode } from '../../../../../simulator/imaging/modes/modeSettings';
import { getExtent } from '../../../../../simulator/measurement/polyline';
import { useLabSelector } from '../../../session/LabSessionContext';
import { listShownCallipers, selectActiveCalliper } from '../measureSelectors';
import { formatReading } from '../results/resultText';
import { CalliperHandles } from './CalliperHandles';
import { CalliperShape } from './CalliperShape';
import { createGuide } from './guide';
import { listHandles } from './handles';
import { PointAdjusters } from './PointAdjusters';
import { createProjection } from './projection';

/** Yellow would vanish on the gold of a spectrum. */
const SPECTRUM_CALLIPER_COLOR = '#7dd3fc';
const LABEL_GAP = 10;
const CLIP_PATH_ID = 'calliper-image';

/** Right of the calliper, or left of it where the image ends, but never past its left edge. */
function placeLabel(calliper, text, { project, rectangle }) {
  const points = calliper.points.map(project);
  const { minimum, maximum } = getExtent(points, 'x');
  const outerOffset = LABEL_GAP + getLabelBounds({ text, x: 0, y: 0 }).width;
  const fitsRight = maximum + outerOffset <= rectangle.x + rectangle.width;
  const offset = (outerOffset + LABEL_GAP) / 2;
  return {
    id: calliper.id,
    text,
    x: fitsRight
      ? maximum + offset
      : Math.max(minimum - offset, rectangle.x + offset - LABEL_GAP),
    y: getExtent(points, 'y').middle,
  };
}

/** The callipers of the image shown. The active one has grips; the others carry their readings. */
export function CalliperOverlay() {
  const { colors } = useTheme();
  const unitSystem = useSelector(selectUnitSystem);
  // A frozen lab changes only under the learner's finger, and nearly every field moves the callipers.
  const state = useLabSelector(wholeState => wholeState);
  const projection = createProjection(state);
  const { project, rectangle } = projection;
  const active = state.isMeasuring ? selectActiveCalliper(state) : null;
  const others = listShownCallipers(state).filter(
    ({ id }) => id !== active?.id,
  );
  const handles = active
    ? listHandles(active, state.activePointIndex, projection)
    : [];
  const color = isSpectralMode(state.mode)
    ? SPECTRUM_CALLIPER_COLOR
    : ANNOTATION_COLOR;
  const guide = createGuide(state);
  const labels = removeOverlappingLabels(
    others.map(calliper =>
      placeLabel(calliper, formatReading(calliper, unitSystem), projection),
    ),
  );

  return (
    <>
      <View aria-hidden pointerEvents="none" style={tw`absolute inset-0`}>
        <Svg width="100%" height="100%">
          <Defs>
            <ClipPath id={CLIP_PATH_ID}>
              <Rect {...rectangle} />
            </ClipPath>
          </Defs>
          <G clipPath={`url(#${CLIP_PATH_ID})`}>
            {guide && (
              <CalliperShape
                testID="calliper-guide"
                calliper={guide}
                project={project}
                color={colors.success}
              />
            )}
            {others.map(calliper => (
              <CalliperShape
                key={calliper.id}
                calliper={calliper}
                project={project}
                color={color}
              />
            ))}
            {labels.map(({ id, ...label }) => (
              <ImageLabel key={id} {...label} />
            ))}
            {active && (
              <CalliperShape
                testID="calliper-active"
                calliper={active}
                project={project}
                color={color}
                hasDisks
              />
            )}
          </G>
          <CalliperHandles
            color={color}
            handles={handles}
            isTrace={active?.points.length > 2}
          />
        </Svg>
      </View>
      {active && (
        <PointAdjusters
          handles={handles}
          valueText={formatReading(active, unitSystem)}
        />
      )}
    </>
  );
}
