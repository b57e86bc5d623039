// Widths are Gaussian standard deviations; amplitudes are relative to the R wave.
const QRS_WAVES = [
  { centerMs: 12, widthMs: 6, amplitude: -0.1 },
  { centerMs: 36, widthMs: 9, amplitude: 1 },
  { centerMs: 62, widthMs: 8, amplitude: -0.22 },
];
const P_WAVE = { leadMs: 125, widthMs: 20, amplitude: 0.13 };
// The T wave ends as the aortic valve shuts.
const T_WAVE = { leadMs: 75, widthMs: 36, amplitude: 0.26 };

/** Lead II amplitude at `timeMs` after the QRS onset: about -0.2 to 1, with 0 on the baseline. */
export function computeEcg(timeMs, events) {
  const waves = [
    ...QRS_WAVES,
    { ...T_WAVE, centerMs: events.outflowClosure - T_WAVE.leadMs },
    { ...P_WAVE, centerMs: events.cycleEnd - P_WAVE.leadMs },
  ];
  return waves.reduce(
    (sum, { centerMs, widthMs, amplitude }) =>
      sum + amplitude * Math.exp(-0.5 * ((timeMs - centerMs) / widthMs) ** 2),
    0,
  );
}
