import { ActivityIndicator, View } from 'react-native';
import Svg from 'react-native-svg';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { DEFAULT_CASE_ID } from '../../../content/cases';
import { useTheme } from '../../../context/ThemeContext';
import { isStripMode } from '../../../simulator/imaging/modes/modeSettings';
import {
  selectHasGuidance,
  selectIsFrozen,
  selectIsReady,
} from '../session/labSelectors';
import { useLabSelector } from '../session/LabSessionContext';
import { FrozenLayer } from '../tools/measure/FrozenLayer';
import { MODE_OPTIONS } from '../tools/modes/modeOptions';
import { ModeOverlay } from '../tools/modes/ModeOverlay';
import { SteeringLayer } from '../tools/modes/SteeringLayer';
import { DepthScale } from './DepthScale';
import { EcgTrace } from './EcgTrace';
import { LiveLabels } from './LiveLabels';
import { ScannerReadouts } from './ScannerReadouts';
import { TapToName } from './TapToName';
import { useSectorLayout } from './useSectorLayout';

const ECG_WIDTH_FRACTION = 0.24;

function selectLoadingText(state) {
  if (selectIsReady(state)) {
    return `Starting ${MODE_OPTIONS[state.mode].name}`;
  }
  return state.caseId === DEFAULT_CASE_ID && !state.isCaseHidden
    ? 'Starting the scanner'
    : 'Loading the case';
}

function LoadingIndicator() {
  const text = useLabSelector(selectLoadingText);
  const { colors } = useTheme();
  return (
    <View
      testID="lab-loading"
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={text}
      style={tw.style('absolute inset-0 items-center justify-center gap-3', {
        backgroundColor: colors.background,
      })}
    >
      <ActivityIndicator color={colors.accent} />
      <AppText variant="label" tone="muted">
        {`${text}…`}
      </AppText>
    </View>
  );
}

/** The one layer that takes touches on the image. */
function TouchLayer({ layout }) {
  const isFrozen = useLabSelector(selectIsFrozen);
  const isSteerable = useLabSelector(state => state.mode !== '2d');
  const hasGuidance = useLabSelector(selectHasGuidance);
  if (isFrozen) {
    return (
      <FrozenLayer layout={layout}>
        <TapToName layout={layout} />
      </FrozenLayer>
    );
  }
  if (isSteerable) {
    return <SteeringLayer layout={layout} />;
  }
  return hasGuidance && <TapToName layout={layout} />;
}

/** The layers over the image, lowest first. */
function SectorLayers() {
  const layout = useSectorLayout();
  const hasStrip = useLabSelector(state => isStripMode(state.mode));
  const areLabelsVisible = useLabSelector(state => state.areLabelsVisible);
  if (!layout) {
    return null;
  }
  return (
    <>
      <View aria-hidden pointerEvents="none" style={tw`absolute inset-0`}>
        <Svg width={layout.width} height={layout.height}>
          <DepthScale layout={layout} />
          {areLabelsVisible && <LiveLabels layout={layout} />}
        </Svg>
        {!hasStrip && <EcgTrace width={layout.width * ECG_WIDTH_FRACTION} />}
      </View>
      <ModeOverlay layout={layout} />
      <TouchLayer layout={layout} />
    </>
  );
}

/** The transparent View over the live image. */
export function SectorPanel({ viewportProps }) {
  const isReady = useLabSelector(selectIsReady);
  const isModeLoading = useLabSelector(state => state.isModeLoading);
  return (
    <View
      testID="sector-image"
      {...viewportProps}
      style={tw`flex-1 overflow-hidden`}
    >
      <View
        accessible
        accessibilityRole="image"
        accessibilityLabel="Simulated ultrasound image. The view guide lists the landmarks that it shows."
        style={tw`absolute inset-0`}
      />
      {isReady && <SectorLayers />}
      {(!isReady || isModeLoading) && <LoadingIndicator />}
      <View pointerEvents="none">
        <ScannerReadouts />
      </View>
    </View>
  );
}
