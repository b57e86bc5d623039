import { getInspiration, getSniff } from './breathing';
import { getCardiacPhase } from './cardiacCycle';
import { sampleCurve } from './periodicCurve';

/** Writes everything that moves the anatomy at `timeSeconds`, each in [0, 1], into `output` and returns it. */
export function getMotionState(
  cycle,
  timeSeconds,
  sniffTimeSeconds = null,
  output = {},
) {
  const { curves } = cycle;
  const phase = getCardiacPhase(cycle, timeSeconds);
  output.contraction = sampleCurve(curves.contraction, phase);
  output.atrialFilling = sampleCurve(curves.atrialFilling, phase);
  output.mitralOpening = sampleCurve(curves.inflowOpening, phase);
  output.tricuspidOpening = output.mitralOpening;
  output.aorticOpening = sampleCurve(curves.outflowOpening, phase);
  output.pulmonaryOpening = output.aorticOpening;
  output.inspiration = getInspiration(timeSeconds);
  output.sniff = getSniff(timeSeconds, sniffTimeSeconds);
  return output;
}
