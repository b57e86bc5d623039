import Activity from 'lucide-react-native/icons/activity';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Cone from 'lucide-react-native/icons/cone';
import Droplets from 'lucide-react-native/icons/droplets';
import MoveVertical from 'lucide-react-native/icons/move-vertical';

/** What the learner reads about each mode. `shortName` fits the toolbar; `instruction` explains its drag. */
export const MODE_OPTIONS = {
  '2d': {
    name: '2D',
    shortName: '2D',
    purpose: 'Anatomy and movement',
    icon: Cone,
  },
  colour: {
    name: 'Colour Doppler',
    shortName: 'Colour',
    purpose: 'Where blood flows, and which way',
    instruction: 'Drag to move the box, or its corner to resize it',
    icon: Droplets,
  },
  'm-mode': {
    name: 'M-mode',
    shortName: 'M-mode',
    purpose: 'Movement along one line, over time',
    instruction: 'Drag anywhere to steer the cursor',
    icon: AudioWaveform,
  },
  pw: {
    name: 'Pulsed wave (PW)',
    shortName: 'PW',
    purpose: 'Slower flow, at one chosen depth',
    instruction: 'Drag anywhere to move the gate',
    icon: Activity,
  },
  cw: {
    name: 'Continuous wave (CW)',
    shortName: 'CW',
    purpose: 'The fastest jet along the whole line',
    instruction: 'Drag anywhere to steer the cursor',
    icon: AudioLines,
  },
  tdi: {
    name: 'Tissue Doppler (TDI)',
    shortName: 'TDI',
    purpose: 'How fast the heart muscle moves',
    instruction: 'Drag anywhere to move the gate',
    icon: MoveVertical,
  },
};
