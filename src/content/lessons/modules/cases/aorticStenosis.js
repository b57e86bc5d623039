import { createQuiz } from '../../createQuiz';

export const AORTIC_STENOSIS_LESSON = {
  id: 'aortic-stenosis',
  title: 'Aortic stenosis',
  summary: 'A study from first view to valve area.',
  thumbnail: { mediaId: 'cw-aortic-stenosis' },
  sourceIds: [
    'eacvi-ase-2017-aortic-stenosis',
    'bse-2021-aortic-stenosis',
    'acc-aha-2020-valve',
  ],
  steps: [
    {
      id: 'first-look',
      kind: 'probeTask',
      title: 'Start with the long axis',
      paragraphs: [
        'Your patient is 79, has chest tightness and dizziness on stairs, and has a harsh systolic murmur. Begin as always with PLAX, and look at how the aortic cusps move.',
      ],
      targetViewId: 'plax',
      caseId: 'severe-aortic-stenosis',
      start: {},
    },
    {
      id: 'valve',
      kind: 'media',
      title: 'Thick cusps that barely part',
      picture: {
        options: [
          { label: 'Severe', mediaId: 'case-severe-aortic-stenosis' },
          { label: 'Moderate', mediaId: 'case-moderate-aortic-stenosis' },
          { label: 'Normal', mediaId: 'plax-mid-systole' },
        ],
      },
      paragraphs: [
        'In mid-systole normal cusps lie flat against the walls of the root. Stenotic cusps are thick and bright, and stay in the stream. The LV walls have thickened against the load.',
        'The picture tells you that there is stenosis. Moderate and severe can look much alike, so it takes Doppler to say **how much**.',
      ],
    },
    {
      id: 'continuity',
      kind: 'media',
      title: 'What goes in must come out',
      picture: { illustrationId: 'continuity' },
      paragraphs: [
        'Every millilitre that passes through the outflow tract also passes through the valve. Where the channel is narrower, the blood must go faster.',
        'So **area × VTI** is the same at both. Measure three of the four terms, and this **continuity equation** gives you the valve area.',
      ],
    },
    {
      id: 'lvot-diameter',
      kind: 'measurementTask',
      title: 'First: the LVOT diameter',
      paragraphs: [
        'Freeze in mid-systole, zoom in, and measure from inner edge to inner edge. Take your time: this is the term that gets squared.',
      ],
      measurementId: 'lvotDiameter',
      targetViewId: 'plax',
      caseId: 'severe-aortic-stenosis',
    },
    {
      id: 'lvot-vti',
      kind: 'measurementTask',
      title: 'Second: the LVOT VTI',
      paragraphs: [
        'Use PW, and bring the gate down to the valve. Blood speeds up well before a tight valve, so draw the gate back towards the apex until the trace is thin and clean. Then trace it.',
      ],
      measurementId: 'lvotVti',
      targetViewId: 'apical-5-chamber',
      caseId: 'severe-aortic-stenosis',
    },
    {
      id: 'jet',
      kind: 'media',
      title: 'The jet',
      picture: {
        mediaId: 'cw-aortic-stenosis',
        clinicalMediaId: 'cw_aortic_stenosis',
      },
      paragraphs: [
        'CW through the valve gives a dense, filled-in envelope below the baseline. Tracing it yields **peak velocity, mean gradient and VTI**.',
        'A real study does not stop at the apex. The fastest signal is often found from the **right sternal edge** or the **suprasternal notch**, with a small, Doppler-only “pencil” probe.',
      ],
    },
    {
      id: 'valve-vti',
      kind: 'measurementTask',
      title: 'Third: the aortic valve VTI',
      paragraphs: [
        'Choose CW and steer through the valve for the fastest signal. Check that the peak fits on the scale, freeze, and trace the outer edge of the dense envelope. Note its peak velocity and mean gradient.',
      ],
      measurementId: 'avVti',
      targetViewId: 'apical-5-chamber',
      caseId: 'severe-aortic-stenosis',
    },
    {
      id: 'area',
      kind: 'text',
      title: 'The valve area',
      paragraphs: [
        'Here is the working for a similar patient. Open the calculator, which offers your own three measurements until you close the app. Then check that area, velocity and gradient tell the same story.',
      ],
      example: {
        calculatorId: 'aortic-valve-area-vti',
        values: { lvotDiameter: 2.1, lvotVti: 21, avVti: 98 },
      },
      referenceIds: ['aortic-stenosis'],
    },
    createQuiz({
      id: 'missed-jet',
      title: 'What if you miss the fastest jet?',
      paragraphs: [
        'Your CW beam is 30° off the jet, and the other two measurements are right.',
      ],
      answer: {
        text: 'Gradient too low, area too large',
        explanation:
          'Both errors make the stenosis look milder than it is. That is why every window is tried.',
      },
      distractors: [
        {
          text: 'Gradient too low, area too small',
          explanation:
            'The valve VTI is the divisor, so underestimating it makes the area larger.',
        },
        {
          text: 'Gradient too high, area too small',
          explanation: 'A poor angle never raises a velocity.',
        },
        {
          text: 'Gradient too high, area too large',
          explanation:
            'The area does come out too large, but that is because the velocity, and so the gradient, reads low.',
        },
      ],
    }),
    createQuiz({
      id: 'discordant',
      title: 'Which do you measure again first?',
      paragraphs: [
        'The valve area comes out as severe, but the mean gradient is only moderate.',
      ],
      answer: {
        text: 'The LVOT diameter',
        explanation:
          'An undersized LVOT is the commonest cause, because it is squared. If it is right, a low stroke volume may be holding down the gradient of a truly tight valve.',
      },
      distractors: [
        {
          text: 'The sinus diameter',
          explanation:
            'The width of the root is not a term in the continuity equation.',
        },
        {
          text: 'The septal thickness',
          explanation:
            'Thick walls fit with a tight valve, but they enter neither the area nor the gradient.',
        },
      ],
    }),
  ],
};
