import { isStripMode } from '../imaging/modes/modeSettings';

/** What a calliper records of a frozen lab, so that it can be shown again and graded later. */
export const createScan = state => ({
  caseId: state.caseId,
  pose: state.pose,
  mode: state.mode,
  cursorAngleDeg: state.cursorAngleDeg,
  gateDepthMm: state.gateDepthMm,
  timeSeconds: state.frozenTimeSeconds,
  cineEndTimeSeconds: state.cineEndTimeSeconds,
  sniffTimeSeconds: state.sniffTimeSeconds,
});

/** Whether the lab shows the image of `scan`. A strip's callipers scroll with it; a sector's keep to their frame. */
export const isScanShown = (scan, state) =>
  scan.cineEndTimeSeconds === state.cineEndTimeSeconds &&
  scan.pose === state.pose &&
  scan.mode === state.mode &&
  (isStripMode(scan.mode) || scan.timeSeconds === state.frozenTimeSeconds);
