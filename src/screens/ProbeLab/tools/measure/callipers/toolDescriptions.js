export const TOOL_DESCRIPTIONS = {
  distance: {
    label: 'Distance',
    instruction: 'Drag from one edge to the other.',
  },
  border: {
    label: 'Trace',
    instruction: 'Draw round the chamber, from hinge to hinge.',
  },
  depth: {
    label: 'Depth',
    instruction: 'Drag from one line of the M-mode to another.',
  },
  time: {
    label: 'Time',
    instruction: 'Drag from the start of the event to its end.',
  },
  velocity: { label: 'Peak', instruction: 'Tap the tip of a wave.' },
  envelope: {
    label: 'Trace',
    instruction: 'Draw round one wave, from baseline to baseline.',
  },
  slope: {
    label: 'Slope',
    instruction: 'Drag from the peak down the falling edge.',
  },
};
