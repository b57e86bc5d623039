import { createQuiz } from '../../createQuiz';

export const DOPPLER_PRINCIPLES_LESSON = {
  id: 'doppler-principles',
  title: 'How Doppler works',
  summary: 'Angle, aliasing, and choosing PW or CW.',
  thumbnail: { illustrationId: 'doppler-angle' },
  sourceIds: ['ase-2002-doppler', 'ase-2019-comprehensive-tte'],
  steps: [
    {
      id: 'trace',
      kind: 'media',
      title: 'Velocity against time',
      picture: { mediaId: 'pw-lvot' },
      paragraphs: [
        'Moving blood changes the pitch of its echo. The scanner turns that shift into a velocity and plots it against time.',
        'Flow **towards** the probe is drawn above the baseline, and flow **away** below it. Here blood is leaving the ventricle, away from a probe at the apex, once in each systole.',
      ],
    },
    {
      id: 'angle',
      kind: 'media',
      title: 'Line up with the flow',
      picture: { illustrationId: 'doppler-angle' },
      paragraphs: [
        'Doppler sees only the part of the motion that runs along the beam: the true velocity times the **cosine** of the angle between them.',
        'Within **20°** you lose 6% at most. At 60° you lose half. In echo we do not correct for angle; we move the probe until there is none.',
      ],
    },
    createQuiz({
      id: 'two-windows',
      title: 'Which velocity do you report?',
      paragraphs: [
        'Clean traces of the same aortic jet give 3.4 m/s from the apex and 4.1 m/s from the right sternal edge.',
      ],
      answer: {
        text: 'The higher one',
        explanation:
          'A poor angle can only lower the reading, so the highest clean signal is nearest the truth.',
      },
      distractors: [
        {
          text: 'The lower one',
          explanation:
            'It is lower because that beam crossed the jet at a larger angle.',
        },
        {
          text: 'The mean of the two',
          explanation:
            'Averaging a good reading with an underestimate gives a smaller underestimate.',
        },
      ],
    }),
    {
      id: 'pw-and-cw',
      kind: 'media',
      title: 'Where, or how fast',
      picture: { illustrationId: 'pulsed-and-continuous' },
      paragraphs: [
        '**Pulsed wave (PW)** listens at one depth, the gate. You know where the signal came from, but it has a speed limit.',
        '**Continuous wave (CW)** listens along the whole line. It has no limit, but cannot say where on the line the fastest blood was.',
      ],
    },
    {
      id: 'aliasing',
      kind: 'media',
      title: 'Past the limit, it wraps',
      picture: { illustrationId: 'aliasing' },
      paragraphs: [
        'PW samples the flow once with each pulse. Above the **Nyquist limit**, half the pulse rate, the peak is cut off and drawn on the other side of the baseline. This is **aliasing**.',
        'Shift the baseline, then raise the scale. A deep gate lowers the limit. If the peak still wraps, use CW.',
      ],
    },
    createQuiz({
      id: 'fix-trace',
      title: 'What would you do first with this trace?',
      picture: { mediaId: 'pw-lvot-aliased' },
      answer: {
        text: 'Move the baseline up and raise the scale',
        explanation:
          'The downward peaks have wrapped round to the top. Give them more room below the baseline.',
      },
      distractors: [
        {
          text: 'Turn down the gain until the tops vanish',
          explanation:
            'That hides the wrapped part along with the rest, and the peak is still missing.',
        },
        {
          text: 'Move the gate deeper into the heart',
          explanation:
            'A deeper gate means a longer wait for each echo, and an even lower limit.',
        },
      ],
    }),
    createQuiz({
      id: 'choose-mode',
      title: 'Which mode measures a 5 m/s jet?',
      answer: {
        text: 'Continuous wave',
        explanation:
          'With no pulses there is no Nyquist limit. Use it for any narrowed or leaking valve.',
      },
      distractors: [
        {
          text: 'Pulsed wave',
          explanation: 'At the depth of the heart PW runs out at about 2 m/s.',
        },
        {
          text: 'Tissue Doppler',
          explanation:
            'That is pulsed Doppler tuned for muscle, which moves at a few centimetres a second.',
        },
      ],
    }),
    {
      id: 'line-up',
      kind: 'probeTask',
      title: 'Line up with the outflow tract',
      paragraphs: [
        'In PLAX the outflow crosses the beam at nearly 90°. Move to the view in which it runs along the beam.',
      ],
      targetViewId: 'apical-5-chamber',
      start: { viewId: 'plax' },
    },
  ],
};
