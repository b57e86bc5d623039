import { DEFAULT_CASE_ID } from '../../../content/cases';
import { DEFAULT_VIEW_ID, getViewTarget } from '../../../content/views';
import { DEFAULT_MODE_SETTINGS } from '../../../simulator/imaging/modes/modeSettings';
import { MATCHED_SCORE } from '../../../simulator/probe/matchScore';
import { START_POSE } from '../../../simulator/probe/pose';
import {
  LIVE_IMAGE_STATE,
  NO_MEASUREMENTS_STATE,
} from '../tools/measure/measureState';

export function createInitialLabState() {
  return {
    /** 'practice' in the Probe Lab tab, otherwise the kind of the lesson step. */
    activity: 'practice',
    /** Modes, Freeze and the callipers. They would only distract from a task whose aim is to find a view. */
    hasScannerTools: true,
    viewId: DEFAULT_VIEW_ID,
    caseId: DEFAULT_CASE_ID,
    /** True while an unknown case awaits its answer. */
    isCaseHidden: false,
    /** The learner's answer to the unknown case that is now revealed. */
    answeredCaseId: null,
    /** The score at which the meter turns green. */
    requiredMatch: MATCHED_SCORE,
    pose: START_POSE,
    /** The pose to which Reset pose returns. */
    startPose: START_POSE,

    ...DEFAULT_MODE_SETTINGS,
    /** The named site at which the cursor or colour box was last put, and whether it is still there. */
    siteId: null,
    isOnSite: false,
    /** False until the first drag of a cursor or colour box, which ends the tip. */
    hasSteered: false,
    depthMm: getViewTarget(DEFAULT_VIEW_ID).depthMm,
    gainDb: 0,
    sniffTimeSeconds: null,
    ...LIVE_IMAGE_STATE,
    ...NO_MEASUREMENTS_STATE,
    /** The measurement that a measurementTask asks for. */
    taskMeasurementId: null,

    isComparing: false,
    isAdjusting: false,
    isChecklistPinned: false,
    areLabelsVisible: false,
    /** The image point that the learner tapped to have it named. */
    namedPoint: null,
    isSeeInside: false,
    isOrbiting: false,
    cameraOrbit: null,
    hint: null,

    isReducedMotion: false,
    /** Rectangles in points from the canvas's top-left corner; the renderer skips a null one. */
    viewports: { sector: null, mannequin: null },
    labelMapConsumerCount: 0,
    isLabelMapNeeded: false,

    // Written by the renderer.
    status: 'loading',
    /** True while a mode compiles its programs, on its first use with a case. */
    isModeLoading: false,
    qualityLevel: 'medium',
    labelMap: null,
  };
}
