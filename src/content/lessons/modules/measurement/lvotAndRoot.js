import { createQuiz } from '../../createQuiz';
import { formatExampleResult } from '../../workedExample';

export const LVOT_AND_ROOT_LESSON = {
  id: 'lvot-and-root',
  title: 'LVOT and aortic root',
  summary: 'Two neighbours with different rules.',
  thumbnail: { illustrationId: 'aortic-root-callipers' },
  sourceIds: [
    'ase-eacvi-2015-chamber',
    'eacvi-ase-2017-aortic-stenosis',
    'esc-2024-aortic',
  ],
  steps: [
    {
      id: 'rules',
      kind: 'media',
      title: 'Two sets of rules',
      picture: { illustrationId: 'aortic-root-callipers' },
      paragraphs: [
        '**LVOT:** in **mid-systole**, when blood is passing through it, from **inner edge to inner edge**.',
        '**Sinuses, sinotubular junction and ascending aorta:** at **end-diastole**, from **leading edge to leading edge**. The leading edge is the side nearer the probe, so this takes in the front wall but not the back one, which is how the normal ranges were made.',
      ],
    },
    {
      id: 'lvot',
      kind: 'media',
      title: 'The outflow tract',
      picture: { mediaId: 'plax-root-mid-systole', lengthIds: ['lvot'] },
      paragraphs: [
        'In PLAX, tilt until the tract is at its widest, then freeze and zoom on the valve. Measure from the septum to the base of the anterior mitral leaflet, parallel to the valve.',
        'Laboratories measure either at the cusp hinges or a few millimetres below. Follow yours, and keep to one level.',
        'This diameter is **squared** to work out the stroke volume, the blood ejected in one beat.',
      ],
      referenceIds: ['lvot-diameter'],
    },
    {
      id: 'measure-lvot',
      kind: 'measurementTask',
      title: 'Measure the LVOT diameter',
      paragraphs: [
        'Freeze, step to mid-systole and zoom in. Place the callipers on the inner edges, just on the ventricular side of the open cusps.',
      ],
      measurementId: 'lvotDiameter',
      targetViewId: 'plax',
    },
    createQuiz({
      id: 'squared',
      title: 'How much stroke volume do you lose?',
      paragraphs: ['The LVOT is really 2.0 cm across, but you measure 1.8 cm.'],
      answer: {
        text: 'About a fifth',
        explanation: `The diameter is squared. A stroke volume of ${formatExampleResult(
          'stroke-volume',
          { lvotDiameter: 2, lvotVti: 20 },
        )} becomes ${formatExampleResult('stroke-volume', {
          lvotDiameter: 1.8,
          lvotVti: 20,
        })}.`,
      },
      distractors: [
        {
          text: 'About a tenth',
          explanation:
            'That is the error in the diameter. Squaring it for the area roughly doubles the error.',
        },
        {
          text: 'About a half',
          explanation:
            'It is serious, but not that large: 0.9 squared is 0.81.',
        },
      ],
    }),
    {
      id: 'sinuses',
      kind: 'media',
      title: 'The sinuses of Valsalva',
      picture: {
        mediaId: 'plax-root-end-diastole',
        lengthIds: ['aorticSinus'],
      },
      paragraphs: [
        'Go back to end-diastole and take the widest part of the root, at right angles to the **aorta’s** own axis.',
        'The closed cusps should meet in the middle of the root. If they do not, your plane may be off centre. For the ascending aorta, move up a rib space.',
      ],
      referenceIds: ['aortic-sinus-diameter', 'ascending-aorta-diameter'],
    },
    {
      id: 'measure-sinuses',
      kind: 'measurementTask',
      title: 'Measure the aortic root',
      paragraphs: [
        'Freeze at end-diastole and measure across the widest part of the sinuses, from leading edge to leading edge.',
      ],
      measurementId: 'aorticDiameter',
      targetViewId: 'plax',
    },
    {
      id: 'index',
      kind: 'text',
      title: 'Allow for body size',
      paragraphs: [
        'The same root can be normal in a tall man and dilated in a small woman. Report the diameter, the level at which you took it, and its value for body size.',
      ],
      example: {
        calculatorId: 'aortic-size-index',
        values: { aorticDiameter: 3.3, bsa: 1.9 },
      },
    },
    createQuiz({
      id: 'three-readings',
      title: 'Which reading do you trust?',
      paragraphs: [
        'Three clear, well-placed LVOT measurements differ by 2 mm, because the plane shifted slightly between them.',
      ],
      answer: {
        text: 'The largest',
        explanation:
          'A plane that misses the centre of a tube can only cut a shorter chord, so the largest clear one is nearest the truth.',
      },
      distractors: [
        {
          text: 'The smallest',
          explanation:
            'The smallest is the one furthest from the centre of the tract.',
        },
        {
          text: 'The average',
          explanation:
            'Averaging cancels errors that go both ways. An off-centre plane only ever reads low.',
        },
      ],
    }),
  ],
};
