import { useCallback } from 'react';
import { ScrollView, View } from 'react-native';
import tw from 'twrnc';
import { Card } from '../../../../components/Card';
import { useTheme } from '../../../../context/ThemeContext';
import { useWindowSize } from '../../../../hooks/useWindowSize';
import { isStripMode } from '../../../../simulator/imaging/modes/modeSettings';
import { useBackAction } from '../../parts/useBackAction';
import { selectIsFreePractice } from '../../session/labSelectors';
import { useLabSelector, useLabSession } from '../../session/LabSessionContext';
import { CalliperToolbar } from './callipers/CalliperToolbar';
import { unfreezeImage } from './cine/cineActions';
import { CineScrubber } from './cine/CineScrubber';
import { MomentSteps } from './cine/MomentSteps';
import { CalliperReadout } from './results/CalliperReadout';
import { Report } from './results/Report';
import { ReportButton } from './results/ReportButton';

/** In a shorter window the scrubber beneath the image is hidden while measuring, to enlarge the image. */
const MIN_SCRUBBER_WINDOW_HEIGHT = 720;
/** Beneath the image the readout scrolls in a constant height, so that the image never moves under a finger. */
const READOUT_HEIGHT = 112;
const MAX_READOUT_FONT_SCALE = 1.5;

/**
 * Replaces the probe controls while the image is frozen. `readout` replaces the calliper's readout.
 * Beside the image it also has space for the report, or for a task's `instructions`.
 */
export function FrozenPanel({
  isSideBySide,
  readout = <CalliperReadout />,
  instructions,
}) {
  const session = useLabSession();
  const { styles } = useTheme();
  const { height, fontScale, isTablet } = useWindowSize();
  const isMeasuring = useLabSelector(state => state.isMeasuring);
  const hasStrip = useLabSelector(state => isStripMode(state.mode));
  const hasReport = useLabSelector(selectIsFreePractice);
  const isReportInline = isSideBySide && (isTablet || !isMeasuring);
  useBackAction(useCallback(() => unfreezeImage(session), [session]));
  const readoutHeight =
    READOUT_HEIGHT * Math.min(fontScale, MAX_READOUT_FONT_SCALE);

  return (
    <Card testID="frozen-panel" style={tw`shrink grow overflow-hidden`}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={tw.style('grow', !isMeasuring && 'pb-1.5')}
      >
        {(!isMeasuring ||
          isSideBySide ||
          height >= MIN_SCRUBBER_WINDOW_HEIGHT) && <CineScrubber />}
        {!hasStrip && <MomentSteps />}
        {isMeasuring && (
          <>
            <CalliperToolbar>
              {hasReport && !isReportInline && <ReportButton />}
            </CalliperToolbar>
            <View style={[styles.divider, tw`mt-1`]} />
            <ScrollView
              nestedScrollEnabled
              alwaysBounceVertical={false}
              style={
                isSideBySide
                  ? tw.style('grow-0', { minHeight: readoutHeight })
                  : { height: readoutHeight }
              }
              contentContainerStyle={tw`grow justify-center`}
            >
              {readout}
            </ScrollView>
          </>
        )}
        {hasReport && isReportInline && (
          <View style={tw`grow px-3 pb-1.5 pt-2`}>
            <Report />
          </View>
        )}
        {instructions && isSideBySide && (
          <>
            <View style={[styles.divider, tw`mt-1.5`]} />
            <View style={tw`px-4 pt-3`}>{instructions.content}</View>
          </>
        )}
      </ScrollView>
    </Card>
  );
}
