import { createQuiz } from '../../createQuiz';
import { formatExampleResult } from '../../workedExample';

export const WEAK_VENTRICLE_LESSON = {
  id: 'weak-ventricle',
  title: 'The weak ventricle',
  summary: 'Global or regional?',
  thumbnail: { mediaId: 'case-dilated-cardiomyopathy' },
  sourceIds: ['ase-eacvi-2015-chamber'],
  steps: [
    {
      id: 'dilated',
      kind: 'media',
      title: 'Large, round and quiet',
      picture: {
        mediaId: 'dilated-cardiomyopathy-loop',
        clinicalMediaId: 'plax_dilated_cardiomyopathy',
      },
      paragraphs: [
        'In **dilated cardiomyopathy** the ventricle is wide and every wall moves poorly. The cavity changes little between diastole and systole.',
        'Look at the mitral valve. With so little blood passing through, it opens weakly, and its anterior leaflet stays well away from the septum.',
      ],
      referenceIds: ['epss'],
    },
    {
      id: 'measure-dilated',
      kind: 'measurementTask',
      title: 'Measure the dilated LV',
      paragraphs: [
        'The rules are the same as in a normal heart: end-diastole, at the leaflet tips, at right angles to the long axis. Compare your result with the range.',
      ],
      measurementId: 'lvidd',
      targetViewId: 'plax',
      caseId: 'dilated-cardiomyopathy',
    },
    {
      id: 'displaced-apex',
      kind: 'probeTask',
      title: 'Find the displaced apex',
      paragraphs: [
        'A large heart carries its apex down and out, so go further than usual. Once there, look into the tip: slow blood in a weak ventricle can clot.',
      ],
      targetViewId: 'apical-4-chamber',
      caseId: 'dilated-cardiomyopathy',
      start: { viewId: 'psax-papillary' },
    },
    createQuiz({
      id: 'stroke-volume',
      title: 'Why are some patients comfortable at rest?',
      paragraphs: [
        `In one, end-diastolic volume is 240 mL and end-systolic volume 175 mL, an EF of ${formatExampleResult(
          'lv-ejection-fraction',
          { endDiastolicVolume: 240, endSystolicVolume: 175 },
        )}.`,
      ],
      answer: {
        text: 'The stroke volume is still near normal',
        explanation:
          'A small share of a large volume can be enough at rest. EF is a ratio, not an output.',
      },
      distractors: [
        {
          text: 'That EF is within the normal range',
          explanation: 'It is severely reduced: about half of the lower limit.',
        },
        {
          text: 'The volumes must have been overtraced',
          explanation:
            'They are typical of this disease. Echo tends to underestimate volumes, not to inflate them.',
        },
      ],
    }),
    {
      id: 'territories',
      kind: 'media',
      title: 'When only some walls fail',
      picture: { illustrationId: 'coronary-territories' },
      paragraphs: [
        'An infarct weakens the walls fed by **one artery** and spares the rest. Territories vary between people, but this is the usual map.',
        'Judge **thickening**, not movement: dead muscle is dragged along by its neighbours. A segment is normal, hypokinetic (thickens less), akinetic (does not thicken) or dyskinetic (bulges out).',
      ],
      referenceIds: ['lv-segments'],
    },
    {
      id: 'regional',
      kind: 'probeTask',
      title: 'Compare the walls in short axis',
      paragraphs: [
        'This patient had a heart attack two months ago. Get a round short axis, then cover all but one wall with your hand and ask whether it thickens. Work around the ring, and compare the top with the bottom.',
      ],
      targetViewId: 'psax-papillary',
      caseId: 'regional-infarct',
      start: { viewId: 'plax' },
    },
    createQuiz({
      id: 'artery',
      title: 'Which artery is the likely culprit?',
      picture: { mediaId: 'case-regional-infarct' },
      paragraphs: [
        'In that patient the anterior septum hardly thickened. Here is end-systole from the apex: the base has contracted, but the apex has not.',
      ],
      answer: {
        text: 'Left anterior descending',
        explanation:
          'It supplies the anterior wall, the front of the septum and the apex. Look into a still apex for thrombus.',
      },
      distractors: [
        {
          text: 'Right coronary artery',
          explanation:
            'In most people that supplies the inferior wall, the base of the inferior septum and the right ventricle.',
        },
        {
          text: 'Left circumflex artery',
          explanation:
            'That runs round the side of the heart and supplies the lateral walls.',
        },
      ],
    }),
  ],
};
