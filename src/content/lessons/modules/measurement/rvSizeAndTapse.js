import { createQuiz } from '../../createQuiz';

export const RV_SIZE_AND_TAPSE_LESSON = {
  id: 'rv-size-and-tapse',
  title: 'RV size and TAPSE',
  summary: 'One width and one distance for the right heart.',
  thumbnail: { illustrationId: 'tapse' },
  sourceIds: ['ase-2025-right-heart', 'ase-eacvi-2015-chamber'],
  steps: [
    {
      id: 'basal-diameter',
      kind: 'media',
      title: 'The basal diameter',
      picture: { mediaId: 'apical-rv-focused-still', lengthIds: ['rvBasal'] },
      paragraphs: [
        'Use the **RV-focused** view at end-diastole. Measure the widest part of the basal third, from the free wall to the septum, parallel to the tricuspid annulus.',
        'Stay on the ventricular side of the valve: this is not the width of the annulus.',
      ],
      referenceIds: ['rv-basal-diameter'],
    },
    {
      id: 'measure-rv',
      kind: 'measurementTask',
      title: 'Measure the RV base',
      paragraphs: [
        'Freeze at end-diastole and measure from inner edge to inner edge, about 1.5 cm on the ventricular side of the tricuspid hinges.',
      ],
      measurementId: 'rvBasalDiameter',
      targetViewId: 'apical-rv-focused',
    },
    {
      id: 'ratio',
      kind: 'text',
      title: 'Compare it with the left',
      paragraphs: [
        'A right ventricle that is wider than the left is enlarged, whatever the size of the patient. A normal ratio proves less, since both may be dilated.',
      ],
      example: {
        calculatorId: 'rv-lv-basal-diameter-ratio',
        values: { rvBasalDiameter: 3.4, lvBasalDiameter: 4.6 },
      },
    },
    {
      id: 'tapse',
      kind: 'media',
      title: 'How far does the annulus travel?',
      picture: { illustrationId: 'tapse' },
      paragraphs: [
        'Put the **M-mode** cursor through the **lateral tricuspid annulus**, along its direction of travel, and the annulus draws a wave.',
        'The height from trough to peak is the tricuspid annular plane systolic excursion, **TAPSE**. Follow the same edge of the same line.',
      ],
      referenceIds: ['tapse'],
    },
    createQuiz({
      id: 'slope',
      title: 'Which distance is TAPSE?',
      picture: { mediaId: 'm-mode-tapse' },
      answer: {
        text: 'The vertical height of the wave',
        explanation:
          'Up and down is distance, and that is all that you want: end-diastole to peak systole.',
      },
      distractors: [
        {
          text: 'The length of the rising slope',
          explanation:
            'Sideways is time. A line along the slope mixes millimetres with milliseconds.',
        },
        {
          text: 'The gap between two peaks',
          explanation: 'That is the length of one heartbeat.',
        },
      ],
    }),
    {
      id: 'measure-tapse',
      kind: 'measurementTask',
      title: 'Measure TAPSE',
      paragraphs: [
        'Choose M-mode and steer the cursor through the lateral tricuspid annulus. Freeze, then measure from the lowest point of the wave to the highest.',
      ],
      measurementId: 'tapse',
      targetViewId: 'apical-rv-focused',
    },
    createQuiz({
      id: 'after-surgery',
      title: 'Why is this TAPSE low?',
      paragraphs: [
        'A month after bypass surgery TAPSE is low, but the RV is of normal size and its free wall moves in well.',
      ],
      answer: {
        text: 'The RV now contracts in a different way',
        explanation:
          'TAPSE samples one point in one direction. It commonly falls after heart surgery while overall function is preserved. Check it against another measure, such as the change in RV area.',
      },
      distractors: [
        {
          text: 'The RV has been badly damaged by surgery',
          explanation:
            'One number should not overrule a ventricle that looks and measures normal in other ways.',
        },
        {
          text: 'The RV now pumps against less pressure',
          explanation:
            'A lighter load lets the annulus travel further, not less far.',
        },
      ],
    }),
  ],
};
