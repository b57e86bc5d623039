import { createQuiz } from '../../createQuiz';

export const COLOUR_DOPPLER_LESSON = {
  id: 'colour-doppler',
  title: 'Colour Doppler',
  summary: 'Read the map, and set box, scale and gain.',
  thumbnail: { mediaId: 'colour-mitral-inflow' },
  sourceIds: ['ase-2019-comprehensive-tte', 'ase-2017-regurgitation'],
  steps: [
    {
      id: 'map',
      kind: 'media',
      title: 'Blue away, red towards',
      picture: { illustrationId: 'colour-map' },
      paragraphs: [
        'Colour is pulsed Doppler at hundreds of points, with the mean velocity at each painted over the image. Remember **BART**: blue away, red towards. Paler shades are faster.',
        'The colour shows direction relative to the **probe**. It says nothing about oxygen, arteries or veins.',
      ],
    },
    {
      id: 'normal-flow',
      kind: 'media',
      title: 'Normal flow from the apex',
      picture: {
        options: [
          { label: 'Diastole', mediaId: 'colour-mitral-inflow' },
          { label: 'Systole', mediaId: 'colour-outflow' },
        ],
      },
      paragraphs: [
        'In diastole a broad **red** column enters through the mitral valve, towards the probe. In systole a **blue** one leaves along the septum.',
        'Always ask two things of any colour: which way is it going, and **when**? Freeze and scroll against the ECG if it is too quick.',
      ],
    },
    createQuiz({
      id: 'name-the-jet',
      title: 'What is this flow?',
      picture: { mediaId: 'colour-mitral-regurgitation' },
      paragraphs: ['The frame is from mid-systole.'],
      answer: {
        text: 'Mitral regurgitation',
        explanation:
          'In systole the mitral valve should be sealed. This jet runs from it back into the left atrium.',
      },
      distractors: [
        {
          text: 'Normal mitral inflow',
          explanation:
            'Inflow happens in diastole, is red from the apex, and lies on the ventricular side of the valve.',
        },
        {
          text: 'Mitral stenosis',
          explanation:
            'A stenotic jet is also fast, but it enters the ventricle in diastole.',
        },
      ],
    }),
    {
      id: 'scale',
      kind: 'media',
      title: 'Set the scale',
      picture: {
        options: [
          { label: 'High scale', mediaId: 'colour-mitral-inflow' },
          { label: 'Low scale', mediaId: 'colour-low-scale' },
        ],
      },
      paragraphs: [
        'Colour aliases too: past the limit on the colour bar, red wraps to blue. A fast, turbulent jet wraps many times and becomes a **mosaic**.',
        'For valves, start with the limit at about **50 to 70 cm/s** (0.5 to 0.7 m/s). Set lower, normal flow aliases and every leak looks larger.',
      ],
    },
    {
      id: 'box-and-gain',
      kind: 'media',
      title: 'Box and gain',
      picture: { mediaId: 'colour-tricuspid-regurgitation' },
      paragraphs: [
        'Each line of colour needs several pulses, so a wide box slows the frame rate. Keep it **as narrow as the question**, but long enough to cover the valve and the whole chamber behind it.',
        'A real scanner has a separate colour gain. Raise it until speckles appear over still tissue, then lower it until they just go.',
        'Then **tilt through** the valve. A jet is three-dimensional, and may lie beside your plane.',
      ],
    },
    createQuiz({
      id: 'no-colour',
      title: 'Why is there so little colour?',
      paragraphs: [
        'In PLAX, the middle of a normal outflow tract stays almost black in systole.',
      ],
      answer: {
        text: 'The flow is crossing the beam',
        explanation:
          'At 90° there is no Doppler shift, however fast the blood. No colour does not mean no flow.',
      },
      distractors: [
        {
          text: 'The flow is too fast to be shown',
          explanation:
            'Fast flow aliases into bright, mixed colours. It does not disappear.',
        },
        {
          text: 'The colour scale is set too low',
          explanation:
            'A low scale makes colour more sensitive, and would fill the tract.',
        },
      ],
    }),
    {
      id: 'find-the-leak',
      kind: 'probeTask',
      hasScannerTools: true,
      title: 'Find the view for a mitral leak',
      paragraphs: [
        'This patient has a systolic murmur. Choose Colour under Mode, put the box over the mitral valve and left atrium, and watch the jet as you rotate to the 4-chamber view.',
      ],
      targetViewId: 'apical-4-chamber',
      caseId: 'mitral-regurgitation',
      start: { viewId: 'apical-2-chamber' },
    },
  ],
};
