import { SECTOR_ASPECT_RATIO } from '../../simulator/imaging/sectorGeometry';

/** The meter and both sliders, in points at a font scale of 1. */
const PROBE_CONTROLS_HEIGHT = 142;
const HEADER_HEIGHT = 44;
const TOOLBAR_HEIGHT = 47;
const MAX_CONTROLS_FONT_SCALE = 1.5;
/** The image's share of the space that it divides with the mannequin. */
const IMAGE_SHARE = 0.56;
/** In a short upright window the mannequin needs half of it to be dragged. */
const SHORT_WINDOW_IMAGE_SHARE = 0.5;
const WIDE_IMAGE_SHARE = 0.66;
/** On a phone held sideways, this leaves the measuring tools as much width as they have upright. */
const PHONE_WIDE_IMAGE_SHARE = 0.59;
/** The guide's share of a tablet window's height. */
const PORTRAIT_GUIDE_SHARE = 0.42;
const LANDSCAPE_GUIDE_SHARE = 0.28;
const GUTTER = 8;
/** In a shorter window the mode bar, a full mannequin and a readable image do not all fit. */
const MIN_TALL_WINDOW_HEIGHT = 760;
/** A side column this tall holds Adjust above a usable mannequin, at a font scale of 1. */
const MIN_ADJUST_COLUMN_HEIGHT = 680;
/** A real clip's sector fills only part of its frame and has a credit line, so it needs more space for the same scale. */
const REFERENCE_FLEX = 1.35;

function getStackedLayout({ width, height, fontScale }, { isImageEnlarged }) {
  if (isImageEnlarged) {
    return {
      imagingStyle: { flex: 1 },
      controlsStyle: { maxHeight: '48%' },
    };
  }
  const controlsFontScale = Math.min(fontScale, MAX_CONTROLS_FONT_SCALE);
  const barsHeight = HEADER_HEIGHT * controlsFontScale + TOOLBAR_HEIGHT;
  const imageShare =
    height < MIN_TALL_WINDOW_HEIGHT ? SHORT_WINDOW_IMAGE_SHARE : IMAGE_SHARE;
  return {
    imagingStyle: {
      flexGrow: imageShare * 100,
      flexBasis: barsHeight,
      maxHeight: width / SECTOR_ASPECT_RATIO + barsHeight,
    },
    controlsStyle: {
      flexGrow: (1 - imageShare) * 100,
      flexBasis: PROBE_CONTROLS_HEIGHT * controlsFontScale,
    },
  };
}

function getSideBySideLayout(
  { height, isTablet },
  { isImageEnlarged, hasSecondPane, guidePosition },
) {
  const wideShare =
    isTablet || hasSecondPane ? WIDE_IMAGE_SHARE : PHONE_WIDE_IMAGE_SHARE;
  const imageShare = isImageEnlarged ? wideShare : IMAGE_SHARE;
  return {
    imagingStyle: { width: `${imageShare * 100}%` },
    controlsStyle: { flex: 1, paddingTop: GUTTER / 2 },
    guideStyle:
      guidePosition === 'belowBoth'
        ? { height: PORTRAIT_GUIDE_SHARE * height, marginRight: GUTTER }
        : { height: LANDSCAPE_GUIDE_SHARE * height },
  };
}

/** Only a tablet has space to keep the view guide open. */
function getGuidePosition(windowSize, { isImageEnlarged, hasGuidance }) {
  if (!windowSize.isTablet || !hasGuidance || isImageEnlarged) {
    return null;
  }
  return windowSize.isLandscape ? 'belowImage' : 'belowBoth';
}

/**
 * How the lab divides the window. `isImageEnlarged` gives the image the larger part of the screen, for Compare
 * and for measuring; held upright, the mannequin then shrinks to a touch pad beside the sliders.
 * `hasSecondPane` means that the reference clip or the checklist shares the image's space, and `hasPanel` that
 * a task's result replaces the probe controls.
 */
export function getLabLayout(
  windowSize,
  { hasGuidance, hasModeBar, hasPanel, hasSecondPane, ...options },
) {
  const { isLandscape, isPhoneLandscape, height, fontScale } = windowSize;
  const isImageEnlarged =
    options.isImageEnlarged ||
    ((hasModeBar || hasPanel) &&
      !isLandscape &&
      height < MIN_TALL_WINDOW_HEIGHT);
  const guidePosition = getGuidePosition(windowSize, {
    isImageEnlarged,
    hasGuidance,
  });
  const isSideBySide = isLandscape || guidePosition !== null;
  const columnHeight =
    guidePosition === 'belowBoth'
      ? (1 - PORTRAIT_GUIDE_SHARE) * height
      : height;
  const getLayout = isSideBySide ? getSideBySideLayout : getStackedLayout;
  return {
    isSideBySide,
    guidePosition,
    hasSpaceForAdjustPanel:
      isSideBySide && columnHeight >= MIN_ADJUST_COLUMN_HEIGHT * fontScale,
    isProbePanelCompact: isImageEnlarged && !isSideBySide,
    imagesStyle: {
      flex: 1,
      flexDirection: isPhoneLandscape ? 'row' : 'column',
    },
    referenceStyle: isPhoneLandscape
      ? { flex: 1, borderLeftWidth: 1 }
      : { flex: REFERENCE_FLEX, borderTopWidth: 1 },
    checklistStyle: isPhoneLandscape ? { width: '50%' } : { maxHeight: '50%' },
    ...getLayout(windowSize, { isImageEnlarged, hasSecondPane, guidePosition }),
  };
}
