import { createQuiz } from '../../createQuiz';
import { formatExampleResult } from '../../workedExample';

export const PULMONARY_PRESSURE_LESSON = {
  id: 'pulmonary-pressure',
  title: 'TR and pulmonary pressure',
  summary: 'A small leak is a pressure gauge.',
  thumbnail: { mediaId: 'cw-tricuspid-regurgitation' },
  sourceIds: [
    'ase-2025-right-heart',
    'esc-ers-2022-pulmonary-hypertension',
    'yock-1984',
  ],
  steps: [
    {
      id: 'bernoulli',
      kind: 'media',
      title: 'Velocity tells you pressure',
      picture: { illustrationId: 'tricuspid-gradient' },
      paragraphs: [
        'The harder blood is pushed through a small hole, the faster it goes. The pressure difference in mmHg is **four times the velocity squared**: the simplified Bernoulli equation.',
        'Most people have a trace of tricuspid regurgitation (**TR**). Its speed tells you how far RV pressure exceeds RA pressure in systole.',
      ],
    },
    createQuiz({
      id: 'gradient',
      title: 'What gradient drives a 3 m/s jet?',
      answer: {
        text: formatExampleResult('bernoulli-gradient', { velocity: 3 }),
        explanation: 'Square the velocity first, then multiply by four.',
      },
      distractors: [
        {
          text: '12 mmHg',
          explanation:
            'That is four times the velocity. It has to be squared first.',
        },
        {
          text: '144 mmHg',
          explanation:
            'That squares the four as well. Only the velocity is squared.',
        },
      ],
    }),
    {
      id: 'record',
      kind: 'media',
      title: 'Record the jet',
      picture: {
        options: [
          { label: 'Colour', mediaId: 'colour-tricuspid-regurgitation' },
          { label: 'CW', mediaId: 'cw-tricuspid-regurgitation' },
        ],
      },
      paragraphs: [
        'Find the jet with colour, and lay the **CW** cursor along it. Try RV inflow, the short axis and the apex, and keep the fastest complete envelope.',
        'Measure the dense, rounded edge and ignore the fuzz beyond it: the **chin, not the beard**. Any error is squared. If there is no clear peak, report none.',
      ],
      referenceIds: ['tr-peak-velocity'],
    },
    {
      id: 'measure-tr',
      kind: 'measurementTask',
      title: 'Measure the TR velocity',
      paragraphs: [
        'Choose CW and steer the cursor through the tricuspid valve. Check that the jet fits below the baseline, freeze, and mark the peak of the systolic envelope.',
      ],
      measurementId: 'trVelocity',
      targetViewId: 'apical-4-chamber',
      caseId: 'pulmonary-hypertension',
    },
    {
      id: 'add-atrium',
      kind: 'text',
      title: 'Add the atrial pressure',
      paragraphs: [
        'The jet gives a difference. Add the RA pressure from the IVC to get **RV systolic pressure**. With no pulmonary stenosis, that is also the systolic pressure in the pulmonary artery.',
      ],
      example: {
        calculatorId: 'rv-systolic-pressure-tr',
        values: { trVelocity: 3.5, rightAtrialPressure: 8 },
      },
      referenceIds: [
        'rv-systolic-pressure',
        'pulmonary-hypertension-probability',
      ],
    },
    createQuiz({
      id: 'fast-jet',
      title: 'What does a very fast TR jet tell you?',
      answer: {
        text: 'RV systolic pressure is high',
        explanation:
          'Velocity reflects the pressure behind the jet, not the amount of blood in it.',
      },
      distractors: [
        {
          text: 'The regurgitation is severe',
          explanation:
            'A pinhole leak can be very fast. Torrential TR is often slow, because the two pressures almost equalise.',
        },
        {
          text: 'RV contraction is normal',
          explanation:
            'A struggling ventricle can still generate a high pressure. Judge its function separately.',
        },
      ],
    }),
    createQuiz({
      id: 'no-jet',
      title: 'What goes in the report?',
      paragraphs: ['You cannot find a measurable TR jet in any view.'],
      answer: {
        text: 'Pulmonary pressure not estimated',
        explanation:
          'Say so, and look for other signs of a high pressure, such as a large RV or a flattened septum.',
      },
      distractors: [
        {
          text: 'Pulmonary pressure not raised',
          explanation:
            'Some patients with severe pulmonary hypertension have no measurable jet.',
        },
        {
          text: 'RV pressure equal to RA pressure',
          explanation:
            'A competent valve holds back the pressure. You simply have no way to read it.',
        },
      ],
    }),
  ],
};
