import { createQuiz } from '../../createQuiz';

export const RV_OUTFLOW_LESSON = {
  id: 'rv-outflow',
  title: 'RV outflow',
  summary: 'Tilt the other way to the pulmonary valve.',
  thumbnail: { mediaId: 'rv-outflow-thumbnail' },
  sourceIds: ['ase-2019-comprehensive-tte', 'ase-2025-right-heart'],
  steps: [
    {
      id: 'aim',
      kind: 'media',
      title: 'Aim at the left shoulder',
      picture: {
        options: [
          { label: 'Probe', mediaId: 'probe-position-rv-outflow' },
          { label: 'Inside', mediaId: 'scan-plane-rv-outflow' },
        ],
      },
      paragraphs: [
        'The right ventricle wraps around the front of the aorta and leaves upwards and to the left. Its valve is the highest and most anterior of the four.',
        'From PLAX, aim the beam towards the **left shoulder** and rotate a little **clockwise**, so that the plane lies along the pulmonary artery.',
      ],
    },
    {
      id: 'anatomy',
      kind: 'media',
      title: 'Follow the blood away from you',
      picture: { viewId: 'rv-outflow' },
      paragraphs: [
        'The **outflow tract (RVOT)** is just under the chest wall. Blood passes through the thin **pulmonary valve** and dives down the right of the screen in the **main pulmonary artery**.',
        'The left ventricle lies on the left, cut obliquely, so its wall looks thick and a papillary muscle, one of the mitral valve’s two anchors, seems to float in it. Measure nothing there.',
      ],
    },
    createQuiz({
      id: 'marked-vessel',
      title: 'What is the marked structure?',
      picture: {
        mediaId: 'rv-outflow-still',
        markedStructureId: 'pulmonary-artery',
      },
      answer: {
        text: 'Pulmonary artery',
        explanation:
          'It continues from the most anterior chamber and heads backwards, away from the probe.',
      },
      distractors: [
        {
          text: 'Ascending aorta',
          explanation:
            'The aorta leaves the LV and crosses the screen horizontally in PLAX. This vessel leaves the RV.',
        },
        {
          text: 'Left atrium',
          explanation:
            'The atrium lies behind the aortic root and has no valve joining it to the right ventricle.',
        },
      ],
    }),
    {
      id: 'tilt-to-outflow',
      kind: 'probeTask',
      title: 'Go from PLAX to RV outflow',
      paragraphs: [
        'This takes two moves. Tilt towards the left shoulder until the aortic valve gives way to the pulmonary valve, then rotate clockwise to lengthen the artery.',
      ],
      targetViewId: 'rv-outflow',
      start: { viewId: 'plax' },
    },
    {
      id: 'lung-edge',
      kind: 'text',
      title: 'You are scanning beside the lung',
      paragraphs: [
        'The pulmonary artery runs along the edge of the left lung, so its outer wall is often the first thing to vanish.',
        'Roll the patient further to the left, and ask them to **breathe out and hold**. If that fails, try one space higher.',
        'Flow here runs almost straight away from the probe, which is ideal for **Doppler**, the scanner’s way of measuring the speed of blood. A tiny flame of pulmonary regurgitation is found in most healthy people.',
      ],
    },
    createQuiz({
      id: 'breath',
      title: 'What do you ask the patient to do?',
      paragraphs: [
        'The pulmonary valve appears for a beat or two, then a grey curtain sweeps over it.',
      ],
      answer: {
        text: 'Breathe out, then hold',
        explanation:
          'The curtain is lung. Emptying it draws its edge away from the window for a few seconds.',
      },
      distractors: [
        {
          text: 'Breathe in, then hold',
          explanation:
            'That helps below the ribs. Here it fills the lung and pulls the curtain right across.',
        },
        {
          text: 'Give a short sniff',
          explanation:
            'A sniff tests the collapse of the IVC. It would only bring more lung into the way.',
        },
      ],
    }),
    {
      id: 'sweep',
      kind: 'probeTask',
      title: 'Sweep from inflow to outflow',
      paragraphs: [
        'Three views share almost the same spot on the skin. Start at the tricuspid valve, pass through PLAX, and finish on the pulmonary valve.',
      ],
      targetViewId: 'rv-outflow',
      start: { viewId: 'rv-inflow' },
    },
  ],
};
