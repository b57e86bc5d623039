import { useState } from 'react';
import { Image, View } from 'react-native';
import tw from 'twrnc';
import {
  getCreditLine,
  getMediaAsset,
  getMediaSource,
} from '../../content/media';
import { getClipOverlay } from '../../content/views/overlays';
import { FontScaleLimitContext } from '../../context/FontScaleLimitContext';
import { usePlatform } from '../../context/PlatformContext';
import { ThemeProvider } from '../../context/ThemeContext';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { LoopingClip } from './LoopingClip';
import { MediaControls } from './MediaControls';
import { MediaOverlay } from './MediaOverlay';
import { MediaPlaceholder } from './MediaPlaceholder';

const DEFAULT_ASPECT_RATIO = 4 / 3;
const HALF_SPEED_RATE = 0.5;
/** In a wider view, the frame is larger with the controls beside it than under it. */
const SIDE_CONTROLS_ASPECT_RATIO = 1.3;
/** In a narrower frame, the "Simulated reference" badge reaches the apex of the sector. */
const MIN_BADGE_FRAME_WIDTH = 310;
const MAX_CAPTION_FONT_SCALE = 1.3;

function getKindCaption({ appAuthored, type }) {
  if (appAuthored) {
    return 'Simulated reference';
  }
  return type === 'clip' ? 'Clinical clip' : 'Clinical image';
}

/** A clinical still has its scanner's measurements in the badge's corner. */
function wouldBadgeCoverMedia({ appAuthored, type }, frameSize) {
  return appAuthored
    ? frameSize?.width < MIN_BADGE_FRAME_WIDTH
    : type !== 'clip';
}

/** Returns the settings and a function that toggles one by name. With reduced motion, a clip starts paused. */
function useMediaSettings() {
  const [userSettings, setUserSettings] = useState({});
  const settings = {
    isPaused: useReducedMotion(),
    isHalfSpeed: false,
    areLabelsOn: true,
    ...userSettings,
  };
  const toggleSetting = name =>
    setUserSettings({ ...userSettings, [name]: !settings[name] });
  return [settings, toggleSetting];
}

function MediaPlayer({
  mediaId,
  areLabelsVisible,
  markedStructureId,
  isActive = true,
  isFilling = false,
  accessibilityLabel,
  testID,
  children,
}) {
  const { clinicalMedia } = usePlatform();
  const [settings, toggleSetting] = useMediaSettings();
  const [hasFailed, setHasFailed] = useState(false);
  const [viewSize, handleViewLayout] = useMeasuredSize();
  const [frameSize, handleFrameLayout] = useMeasuredSize();

  const asset = getMediaAsset(mediaId);
  const assetModule = asset && getMediaSource(asset, clinicalMedia);
  const isAvailable = Boolean(assetModule) && !hasFailed;
  const isClip = asset?.type === 'clip';
  const aspectRatio = asset?.width / asset?.height || DEFAULT_ASPECT_RATIO;
  const labels = getClipOverlay(mediaId)?.labels ?? [];
  const isMarked = markedStructureId !== undefined;
  const overlayLabels = isMarked
    ? labels.filter(({ structureId }) => structureId === markedStructureId)
    : labels;
  const hasLabels = isAvailable && overlayLabels.length > 0;
  const isKindInCredit = asset && wouldBadgeCoverMedia(asset, frameSize);
  const hasSideControls =
    isFilling &&
    viewSize?.width > SIDE_CONTROLS_ASPECT_RATIO * viewSize?.height;
  const handleError = () => setHasFailed(true);

  return (
    <View style={[tw`bg-black`, isFilling && tw`flex-1`]}>
      <View
        onLayout={handleViewLayout}
        style={tw.style(isFilling && 'flex-1', hasSideControls && 'flex-row')}
      >
        <View
          testID={testID}
          onLayout={handleFrameLayout}
          style={isFilling ? tw`flex-1` : { aspectRatio }}
        >
          {!isAvailable && <MediaPlaceholder isClip={isClip} />}
          {isAvailable && (
            <View
              accessible
              accessibilityRole="image"
              accessibilityLabel={accessibilityLabel ?? getKindCaption(asset)}
              style={tw`flex-1`}
            >
              {isClip && isActive && (
                <LoopingClip
                  assetModule={assetModule}
                  isPaused={settings.isPaused}
                  playbackRate={settings.isHalfSpeed ? HALF_SPEED_RATE : 1}
                  onError={handleError}
                />
              )}
              {!isClip && (
                <Image
                  source={assetModule}
                  resizeMode="contain"
                  onError={handleError}
                  style={tw`h-full w-full`}
                />
              )}
            </View>
          )}
          {hasLabels &&
            (isMarked || (areLabelsVisible ?? settings.areLabelsOn)) && (
              <MediaOverlay
                labels={overlayLabels}
                size={frameSize}
                aspectRatio={aspectRatio}
                isUnnamed={isMarked}
              />
            )}
          {isAvailable && children}
          {asset && !isKindInCredit && (
            <FontScaleLimitContext value={MAX_CAPTION_FONT_SCALE}>
              <Badge
                label={getKindCaption(asset)}
                tone={asset.appAuthored ? 'muted' : 'accent'}
                style={tw`absolute left-2 top-2`}
              />
            </FontScaleLimitContext>
          )}
        </View>
        <MediaControls
          settings={settings}
          onToggle={toggleSetting}
          hasPlayback={isAvailable && isClip}
          hasLabelsSwitch={
            hasLabels && !isMarked && areLabelsVisible === undefined
          }
          isVertical={hasSideControls}
        />
      </View>
      {asset && (
        <AppText
          testID="media-credit"
          tone="muted"
          maxFontSizeMultiplier={isFilling ? MAX_CAPTION_FONT_SCALE : undefined}
          style={tw`px-3 py-1 text-center text-xs`}
        >
          {isKindInCredit && (
            <>
              <AppText tone="accent" style={tw`text-xs`}>
                {getKindCaption(asset)}
              </AppText>
              {' · '}
            </>
          )}
          {[asset.caption, getCreditLine(asset)].filter(Boolean).join(' ')}
        </AppText>
      )}
    </View>
  );
}

/**
 * A clip or still from the media registry, with its label overlay, controls and credit line.
 *
 * - `areLabelsVisible`: fixes the overlay on or off, and removes its switch.
 * - `markedStructureId`: rings that one structure without naming it.
 * - `isActive`: false releases the video player, for a page that is not on screen.
 * - `isFilling`: fills the parent and letterboxes, instead of taking the media's aspect ratio.
 * - `children`: further layers over the frame.
 */
export function MediaView(props) {
  return (
    <ThemeProvider colorScheme="dark">
      <MediaPlayer key={props.mediaId} {...props} />
    </ThemeProvider>
  );
}
