import { createQuiz } from '../../createQuiz';

export const ABDOMINAL_AORTA_LESSON = {
  id: 'abdominal-aorta',
  title: 'Abdominal aorta',
  summary: 'Find it, and never mistake it for the IVC.',
  thumbnail: { mediaId: 'abdominal-aorta-thumbnail' },
  sourceIds: ['ase-2019-comprehensive-tte', 'esc-2024-aortic'],
  steps: [
    {
      id: 'neighbours',
      kind: 'media',
      title: 'Two tubes, side by side',
      picture: {
        options: [
          { label: 'Cross-section', illustrationId: 'aorta-and-ivc' },
          { label: 'Probe', mediaId: 'probe-position-abdominal-aorta' },
          { label: 'Inside', mediaId: 'scan-plane-abdominal-aorta' },
        ],
      },
      paragraphs: [
        'The aorta lies on the front of the spine, just to the patient’s **left** of the midline. The IVC lies to the **right**, only 2 or 3 cm away.',
        'With the marker at 12 o’clock, a small tilt swaps one for the other. If in doubt, turn to 3 o’clock and see both in cross-section.',
      ],
    },
    {
      id: 'anatomy',
      kind: 'media',
      title: 'An artery with branches in front',
      picture: { viewId: 'abdominal-aorta' },
      paragraphs: [
        'The aorta has thick, bright walls and pulses once with each beat. Towards the head it passes **behind** the heart.',
        'Two branches leave its front wall: the short **coeliac trunk**, then the **superior mesenteric artery**, which turns towards the feet and runs parallel to it.',
      ],
    },
    {
      id: 'ivc-to-aorta',
      kind: 'probeTask',
      title: 'Cross from the IVC to the aorta',
      paragraphs: [
        'Keep the marker towards the head. Slide down the abdomen and a little to the patient’s left, then tilt until the aorta runs right across the sector.',
      ],
      targetViewId: 'abdominal-aorta',
      start: { viewId: 'subcostal-ivc' },
    },
    {
      id: 'tell-apart',
      kind: 'media',
      title: 'Tell them apart by anatomy',
      picture: {
        isLabelled: true,
        options: [
          { label: 'Aorta', mediaId: 'abdominal-aorta-still' },
          { label: 'IVC', mediaId: 'subcostal-ivc-still' },
        ],
      },
      paragraphs: [
        '**Aorta:** passes behind the heart, gives branches forwards, is separated from the liver, and ignores breathing.',
        '**IVC:** enters the right atrium, receives hepatic veins, runs through the liver, and narrows with a sniff.',
        'Pulsation is a poor guide. The IVC flickers with every heartbeat too.',
      ],
    },
    createQuiz({
      id: 'which-vessel',
      title: 'Which vessel runs across this image?',
      picture: { mediaId: 'subcostal-ivc-still' },
      answer: {
        text: 'Inferior vena cava',
        explanation:
          'Liver hugs it, a hepatic vein joins it, and it opens into the right atrium on screen right.',
      },
      distractors: [
        {
          text: 'Abdominal aorta',
          explanation:
            'The aorta lies deeper, on the spine. It passes behind the heart and never opens into it.',
        },
        {
          text: 'Superior mesenteric artery',
          explanation:
            'That is a narrow branch in front of the aorta, below the edge of the liver.',
        },
      ],
    }),
    createQuiz({
      id: 'harm',
      title: 'What error follows from mixing them up?',
      paragraphs: [
        'You take the aorta for the IVC, and ask the patient to sniff.',
      ],
      answer: {
        text: 'You overestimate right atrial pressure',
        explanation:
          'The aorta does not collapse, so you would report a stiff “IVC” in a patient who may in fact be dehydrated.',
      },
      distractors: [
        {
          text: 'You underestimate right atrial pressure',
          explanation:
            'A low estimate needs a vessel that collapses, and the aorta never does.',
        },
        {
          text: 'You wrongly report an aortic aneurysm',
          explanation:
            'You believe that you are looking at a vein, so the error goes into the pressure estimate.',
        },
      ],
    }),
    {
      id: 'aorta-to-ivc',
      kind: 'probeTask',
      title: 'Now find the IVC again',
      paragraphs: [
        'Go back up towards the xiphisternum and aim to the patient’s right. Do not stop until you see the vessel enter the atrium.',
      ],
      targetViewId: 'subcostal-ivc',
      start: { viewId: 'abdominal-aorta' },
    },
  ],
};
