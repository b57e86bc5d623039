import { createQuiz } from '../../createQuiz';

export const GRIP_AND_POSITION_LESSON = {
  id: 'grip-and-position',
  title: 'Grip and patient position',
  summary:
    'A steady hand, a well-placed patient, and what a screen cannot teach.',
  thumbnail: { illustrationId: 'grip' },
  sourceIds: ['ase-2019-comprehensive-tte'],
  steps: [
    {
      id: 'grip',
      kind: 'media',
      title: 'Hold it like a pen',
      picture: { illustrationId: 'grip' },
      paragraphs: [
        'Hold the probe low, between thumb and first two fingers, with a fingertip on the marker so that you know where it points without looking.',
        'Rest the side of your hand **on the patient**. That anchor stops the probe drifting on the gel while your eyes are on the screen.',
      ],
    },
    createQuiz({
      id: 'drifting',
      title: 'Why does the view keep slipping away?',
      paragraphs: [
        'You find a good image and reach for the brightness control, the gain. When you look back, the view has gone.',
      ],
      answer: {
        text: 'Your hand is not resting on the chest',
        explanation:
          'With nothing to anchor it, the probe skates on the gel as soon as your attention moves.',
      },
      distractors: [
        {
          text: 'You are not gripping the probe hard enough',
          explanation:
            'A tight grip tires the hand and coarsens every movement. Steadiness comes from the anchor.',
        },
        {
          text: 'The gain has moved the scan plane',
          explanation:
            'Gain changes only brightness. If the anatomy changed, the probe moved or the patient breathed.',
        },
      ],
    }),
    {
      id: 'left-lateral',
      kind: 'media',
      title: 'Roll the patient to the left',
      picture: { illustrationId: 'patient-position' },
      paragraphs: [
        'For parasternal and apical views, have the patient lie on their **left side** with the left arm up behind the head.',
        'The heart falls against the chest wall and pushes lung aside, and the raised arm spreads the ribs. Attach the ECG first, keep the chest covered where you can, and offer a chaperone.',
      ],
    },
    {
      id: 'other-positions',
      kind: 'media',
      title: 'Two windows are supine',
      picture: {
        options: [
          { label: 'Subcostal', mediaId: 'probe-position-subcostal-4-chamber' },
          { label: 'Suprasternal', mediaId: 'probe-position-suprasternal' },
        ],
      },
      paragraphs: [
        '**Subcostal:** supine with the knees bent, which slackens the abdominal wall. Here the grip changes: hand on top of the probe, so that it can lie almost flat.',
        '**Suprasternal:** supine with a pillow under the shoulders and the chin raised.',
      ],
    },
    {
      id: 'safety',
      kind: 'text',
      title: 'Look after both of you',
      paragraphs: [
        '**The patient.** Explain the scan and ask for consent. Clean your hands and the probe before and after. Ultrasound has an excellent safety record, but keep output and scanning time as low as the question allows.',
        '**You.** Scanning injures shoulders and wrists. Bring the patient close, keep your elbow near your side and your wrist straight, and put the screen in front of you.',
      ],
    },
    createQuiz({
      id: 'no-apex',
      title: 'What do you try first?',
      paragraphs: [
        'The patient is flat on their back, and you cannot find any apical image.',
      ],
      answer: {
        text: 'Roll them on to their left side',
        explanation:
          'Gravity brings the apex to the chest wall. Position does more for a poor window than any control.',
      },
      distractors: [
        {
          text: 'Press harder between the ribs',
          explanation:
            'Pressure hurts, and it cannot move the lung that lies between the probe and the heart.',
        },
        {
          text: 'Turn up the overall gain',
          explanation:
            'No echoes are coming back from behind the lung, so there is only noise to amplify.',
        },
      ],
    }),
    {
      id: 'limits',
      kind: 'text',
      title: 'What a touchscreen cannot teach',
      paragraphs: [
        'This app trains your **map**: where the probe goes, what you should see, and which move fixes what. It cannot give you:',
        '- the feel of a rib space, or how hard to press',
        '- the fine control of a real grip',
        '- the variety of real chests, some with no good window',
        '- talking a breathless, anxious person through a scan',
        'Those take supervised hours with patients. Finishing this course is preparation, not a qualification.',
      ],
    },
    {
      id: 'hold-steady',
      kind: 'probeTask',
      title: 'Make small moves, then hold',
      paragraphs: [
        'The probe has drifted, as it does without an anchor. Slide it back towards the sternum and the head.',
        'Drag slowly: the slower your finger, the finer the movement.',
      ],
      targetViewId: 'plax',
      start: { viewId: 'plax', poseOffset: { x: 14, y: -10 } },
    },
  ],
};
