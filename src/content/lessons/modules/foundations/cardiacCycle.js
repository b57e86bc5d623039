import { createQuiz } from '../../createQuiz';

export const CARDIAC_CYCLE_LESSON = {
  id: 'cardiac-cycle',
  title: 'The cardiac cycle',
  summary: 'Use the valves and the ECG to name any frame.',
  thumbnail: { illustrationId: 'cardiac-cycle' },
  sourceIds: ['ase-eacvi-2015-chamber', 'ase-2019-comprehensive-tte'],
  steps: [
    {
      id: 'one-beat',
      kind: 'media',
      title: 'One beat on one line',
      picture: { illustrationId: 'cardiac-cycle' },
      paragraphs: [
        '**Systole** starts at the tall spike of the ECG, the QRS. The mitral valve shuts, the aortic valve opens and the ventricle empties.',
        '**Diastole** starts near the end of the T wave. The aortic valve shuts, the mitral opens and the ventricle fills twice: **early (E)** as it relaxes, and again when the **atrium (A)** contracts after the P wave.',
      ],
    },
    {
      id: 'key-frames',
      kind: 'media',
      title: 'Three frames you will freeze on',
      picture: {
        isLabelled: true,
        options: [
          { label: 'End-diastole', mediaId: 'plax-still' },
          { label: 'Mid-systole', mediaId: 'plax-mid-systole' },
          { label: 'End-systole', mediaId: 'plax-end-systole' },
        ],
      },
      paragraphs: [
        '- **End-diastole:** the mitral valve has just closed, and the ventricle is at its largest.',
        '- **Mid-systole:** the aortic valve is wide open.',
        '- **End-systole:** the aortic valve has just closed. The ventricle is at its smallest and the atrium at its largest.',
      ],
    },
    createQuiz({
      id: 'name-the-frame',
      title: 'When was this frame frozen?',
      picture: { mediaId: 'plax-early-diastole' },
      paragraphs: ['Look at the two valves.'],
      answer: {
        text: 'Early diastole',
        explanation:
          'The mitral valve is wide open, with its anterior leaflet near the septum, and the aortic valve is shut.',
      },
      distractors: [
        {
          text: 'Mid-systole',
          explanation:
            'In mid-systole it is the other way round: aortic valve open, mitral valve shut.',
        },
        {
          text: 'End-diastole',
          explanation:
            'By end-diastole the mitral valve has closed again. Here it is at its widest.',
        },
      ],
    }),
    {
      id: 'watch',
      kind: 'media',
      title: 'Watch one thing at a time',
      picture: { viewId: 'plax' },
      paragraphs: [
        'A moving heart is too much to take in at once. Give each of these a few beats:',
        '1. The mitral valve: it opens twice in each diastole, unless the heart is fast.',
        '2. The aortic valve: it opens once.',
        '3. The walls: they **thicken** as they move in.',
      ],
    },
    createQuiz({
      id: 'no-a-wave',
      title: 'Which rhythm removes the second opening?',
      paragraphs: [
        'The mitral valve opens only once in each diastole, although the heart rate is 60.',
      ],
      answer: {
        text: 'Atrial fibrillation',
        explanation:
          'The second opening is the atrial kick. Without an organised atrial contraction there is no A wave.',
      },
      distractors: [
        {
          text: 'Sinus bradycardia',
          explanation:
            'A slow sinus rhythm separates the two openings and makes them easier to see.',
        },
        {
          text: 'Left bundle branch block',
          explanation:
            'That delays the ventricle and makes the septum jerk, but the atrium still contracts.',
        },
      ],
    }),
    createQuiz({
      id: 'atrium-largest',
      title: 'When is the left atrium largest?',
      answer: {
        text: 'At end-systole',
        explanation:
          'It has been filling behind a closed mitral valve all through systole. That is when we measure it.',
      },
      distractors: [
        {
          text: 'At end-diastole',
          explanation:
            'The ventricle is largest then. The atrium has just contracted and is at its smallest.',
        },
        {
          text: 'In mid-diastole',
          explanation:
            'By then it has emptied much of its blood through the open mitral valve.',
        },
      ],
    }),
    {
      id: 'both-valves',
      kind: 'probeTask',
      title: 'Get both valves in one plane',
      paragraphs: [
        'Correct the rotation, then the tilt, until you can see the mitral and aortic valves together. Watch them take turns against the ECG: they are never open at once.',
      ],
      targetViewId: 'plax',
      start: { viewId: 'plax', poseOffset: { rotationDeg: 20, tiltDeg: -18 } },
    },
  ],
};
