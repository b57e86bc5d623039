import { createQuiz } from '../../createQuiz';
import { formatExampleResult } from '../../workedExample';

const formatPressure = (ivcMaxDiameter, ivcMinDiameter) =>
  formatExampleResult('right-atrial-pressure-ivc', {
    ivcMaxDiameter,
    ivcMinDiameter,
  });

const NORMAL_PRESSURE = formatPressure(1.8, 0.7);
const INTERMEDIATE_PRESSURE = formatPressure(2.5, 1);
const HIGH_PRESSURE = formatPressure(2.5, 2);

export const IVC_AND_RA_PRESSURE_LESSON = {
  id: 'ivc-and-ra-pressure',
  title: 'IVC and RA pressure',
  summary: 'Two diameters give a pressure.',
  thumbnail: { mediaId: 'subcostal-ivc-thumbnail' },
  sourceIds: ['ase-2025-right-heart', 'ase-eacvi-2015-chamber'],
  steps: [
    {
      id: 'where',
      kind: 'media',
      title: 'Where to measure',
      picture: { mediaId: 'subcostal-ivc-still', lengthIds: ['ivcMax'] },
      paragraphs: [
        'Measure about **1 to 2 cm** from the right atrium, just on the feet side of the hepatic vein. Go from inner edge to inner edge, at right angles to the vein, at the **end of a breath out**.',
        'Avoid the junction itself, where the diaphragm holds the vein open.',
      ],
      referenceIds: ['ivc-diameter'],
    },
    {
      id: 'measure-maximum',
      kind: 'measurementTask',
      title: 'Measure the IVC at rest',
      paragraphs: [
        'Freeze while the vein is at its widest, and measure straight across it, just upstream of the hepatic vein.',
      ],
      measurementId: 'ivcMaxDiameter',
      targetViewId: 'subcostal-ivc',
    },
    {
      id: 'sniff',
      kind: 'media',
      title: 'Then the sniff',
      picture: { mediaId: 'subcostal-ivc-sniff', lengthIds: ['ivcMin'] },
      paragraphs: [
        'Record a long loop while the patient sniffs. Scroll to the **narrowest** frame and measure the same piece of vein.',
        'The liver moves towards the feet as they breathe in. Follow your landmark, not the spot on the screen.',
      ],
      referenceIds: ['ivc-collapse'],
    },
    {
      id: 'measure-minimum',
      kind: 'measurementTask',
      title: 'Measure the IVC in a sniff',
      paragraphs: [
        'Open Adjust and press Sniff. Then freeze, and scroll back to the narrowest frame. Measure at the same level as before.',
      ],
      measurementId: 'ivcMinDiameter',
      targetViewId: 'subcostal-ivc',
    },
    {
      id: 'estimate',
      kind: 'text',
      title: 'Three possible answers',
      paragraphs: [
        `- **Normal in size, and collapsing:** normal pressure, reported as ${NORMAL_PRESSURE}.`,
        `- **Dilated, and not collapsing:** high, ${HIGH_PRESSURE}.`,
        `- **One sign of each:** intermediate, ${INTERMEDIATE_PRESSURE}.`,
      ],
      example: {
        calculatorId: 'right-atrial-pressure-ivc',
        values: { ivcMaxDiameter: 1.8, ivcMinDiameter: 0.7 },
      },
      referenceIds: ['ivc-diameter', 'ivc-collapse', 'right-atrial-pressure'],
    },
    createQuiz({
      id: 'grade',
      title: 'What is the estimated RA pressure?',
      paragraphs: [
        'The IVC measures 2.5 cm at rest and 2.0 cm during a good sniff.',
      ],
      answer: {
        text: HIGH_PRESSURE,
        explanation:
          'It is dilated, and it loses only a fifth of its width. Both signs point to a high pressure.',
      },
      distractors: [
        {
          text: INTERMEDIATE_PRESSURE,
          explanation:
            'The middle value is for signs that disagree, such as a dilated vein that collapses well.',
        },
        {
          text: NORMAL_PRESSURE,
          explanation:
            'That needs a vein of normal size that loses at least half its width.',
        },
      ],
    }),
    createQuiz({
      id: 'ventilated',
      title: 'In whom does this method fail?',
      answer: {
        text: 'A patient on a ventilator',
        explanation:
          'Positive pressure distends the vein on inspiration, the reverse of a sniff, so the rule does not apply.',
      },
      distractors: [
        {
          text: 'A patient with a pacemaker',
          explanation:
            'A pacing lead comes in from above and does not change how the IVC responds.',
        },
        {
          text: 'A patient over 80 years old',
          explanation:
            'Age alone does not undo it. It is young athletes who may have a wide IVC at normal pressure.',
        },
      ],
    }),
  ],
};
