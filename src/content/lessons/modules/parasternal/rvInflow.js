import { createQuiz } from '../../createQuiz';

export const RV_INFLOW_LESSON = {
  id: 'rv-inflow',
  title: 'RV inflow',
  summary: 'Tilt from PLAX to the tricuspid valve.',
  thumbnail: { mediaId: 'rv-inflow-thumbnail' },
  sourceIds: ['ase-2019-comprehensive-tte', 'ase-2025-right-heart'],
  steps: [
    {
      id: 'aim',
      kind: 'media',
      title: 'Aim at the right hip',
      picture: {
        options: [
          { label: 'Probe', mediaId: 'probe-position-rv-inflow' },
          { label: 'Inside', mediaId: 'scan-plane-rv-inflow' },
        ],
      },
      paragraphs: [
        'The tricuspid valve lies to the right of the mitral and nearer the feet, behind the sternum. You cannot put a probe there, so you look under the bone.',
        'From PLAX, stay on the same spot and lift the tail towards the left shoulder. The beam swings towards the **right hip**.',
      ],
    },
    {
      id: 'anatomy',
      kind: 'media',
      title: 'Two chambers and one valve',
      picture: { viewId: 'rv-inflow' },
      paragraphs: [
        'The **right ventricle** is at the top left and the **right atrium** at the bottom right, with the **tricuspid valve** between them.',
        'The leaflet nearer the probe is the anterior one. The far leaflet is the posterior when the LV has gone completely, and the septal while any septum remains.',
        'A leak back through the valve, **regurgitation**, often runs along the beam here. That is what you need to measure its speed.',
      ],
    },
    {
      id: 'tilt-to-inflow',
      kind: 'probeTask',
      title: 'Tilt from PLAX to RV inflow',
      paragraphs: [
        'Tilt steadily. The aorta goes first, then the left ventricle. When only the right heart is left, add a touch of clockwise rotation to open the valve.',
      ],
      targetViewId: 'rv-inflow',
      start: { viewId: 'plax' },
    },
    createQuiz({
      id: 'marked-chamber',
      title: 'Which chamber is marked?',
      picture: {
        mediaId: 'rv-inflow-still',
        markedStructureId: 'right-atrium',
      },
      answer: {
        text: 'Right atrium',
        explanation:
          'It lies beyond the tricuspid valve and receives the inferior vena cava at its far end.',
      },
      distractors: [
        {
          text: 'Left atrium',
          explanation:
            'It sits in much the same part of the screen in PLAX, but the tilt has taken the left heart out of the plane.',
        },
        {
          text: 'Right ventricle',
          explanation:
            'The ventricle is on the near side of the valve, towards the top left.',
        },
      ],
    }),
    {
      id: 'normal-variants',
      kind: 'text',
      title: 'Normal things that look abnormal',
      paragraphs: [
        'The right atrium has normal folds and remnants that are easily taken for a clot or an infected growth (a vegetation):',
        '- The **Eustachian valve** is a flap at the mouth of the IVC.',
        '- A **Chiari network** is a fine, whipping web from the same spot.',
        '- The **crista terminalis** is a ridge of muscle on the wall.',
        'Note where a mass is attached, and find it in a second view before you name it.',
      ],
    },
    createQuiz({
      id: 'lv-remains',
      title: 'What does the left ventricle tell you?',
      paragraphs: [
        'You have tilted from PLAX and can see the tricuspid valve, but a slice of LV is still in the image.',
      ],
      answer: {
        text: 'You need a little more tilt',
        explanation:
          'The plane is halfway between the two views. Keep aiming towards the right hip until the LV has gone.',
      },
      distractors: [
        {
          text: 'You have tilted too far',
          explanation:
            'Too much tilt loses the heart behind the sternum or into the liver. It does not bring the LV back.',
        },
        {
          text: 'The left ventricle is dilated',
          explanation:
            'Size cannot be judged from a glancing cut. A normal LV stays in view until the tilt is complete.',
        },
      ],
    }),
    createQuiz({
      id: 'why',
      title: 'Which measurement often comes from here?',
      answer: {
        text: 'Tricuspid regurgitation velocity',
        explanation:
          'A jet aimed at the back of the atrium can line up well from here. Try it in every view and keep the fastest.',
      },
      distractors: [
        {
          text: 'Right ventricular basal diameter',
          explanation:
            'This plane cuts the RV obliquely. Its size is measured in the RV-focused apical view.',
        },
        {
          text: 'Tricuspid ring movement in systole',
          explanation:
            'The ring of the valve moves towards the apex, so its movement is measured from the apex.',
        },
      ],
    }),
  ],
};
