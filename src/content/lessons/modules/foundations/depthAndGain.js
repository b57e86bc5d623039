import { createQuiz } from '../../createQuiz';

export const DEPTH_AND_GAIN_LESSON = {
  id: 'depth-and-gain',
  title: 'Depth and gain',
  summary: 'Frame the heart, and make blood black without losing the walls.',
  thumbnail: { mediaId: 'fault-gain-high' },
  sourceIds: ['ase-2019-comprehensive-tte'],
  steps: [
    {
      id: 'depth',
      kind: 'media',
      title: 'Start deep, then fill the screen',
      picture: {
        options: [
          { label: 'Too deep', mediaId: 'fault-depth-deep' },
          { label: 'Correct', mediaId: 'plax-still' },
          { label: 'Too shallow', mediaId: 'fault-depth-shallow' },
        ],
      },
      paragraphs: [
        'Take your first look deep, at about 20 cm, so that you do not miss fluid behind the heart. Then reduce the depth until the furthest structure that you need sits just above the bottom.',
        'Spare depth makes the heart small. It also lowers the **frame rate**, the number of images each second, because every line waits for its deepest echo.',
      ],
    },
    createQuiz({
      id: 'depth-fault',
      title: 'What is wrong with this image?',
      picture: { mediaId: 'fault-depth-shallow' },
      answer: {
        text: 'Too little depth',
        explanation:
          'The back of the heart is cut off. Fluid behind it would be missed.',
      },
      distractors: [
        {
          text: 'Too much depth',
          explanation:
            'Then the heart would be small, with empty sector below it. Here it overflows the bottom.',
        },
        {
          text: 'Too little gain',
          explanation:
            'The tissue that is shown has normal brightness. The far structures are outside the sector, not dim.',
        },
      ],
    }),
    {
      id: 'gain',
      kind: 'media',
      title: 'Gain is the volume knob',
      picture: {
        options: [
          { label: 'Too low', mediaId: 'fault-gain-low' },
          { label: 'Correct', mediaId: 'plax-still' },
          { label: 'Too high', mediaId: 'fault-gain-high' },
        ],
      },
      paragraphs: [
        'Gain amplifies everything that comes back, signal and noise alike. It sends no more sound into the patient.',
        'Raise it until a faint haze appears in the cavities, then come back a touch. Blood should be **black**, muscle **mid-grey**, and the inner border of the walls unbroken.',
      ],
    },
    createQuiz({
      id: 'gain-fault',
      title: 'How would this setting mislead you?',
      picture: { mediaId: 'fault-gain-high' },
      answer: {
        text: 'Leaflets look thicker than they are',
        explanation:
          'The gain is too high. Bright echoes bloom, so thin valves look thickened and cavities look smaller.',
      },
      distractors: [
        {
          text: 'Thin structures seem to have holes',
          explanation:
            'Dropout is the fault of too little gain. Here even the blood is grey.',
        },
        {
          text: 'The heart seems to beat too slowly',
          explanation:
            'Gain changes brightness only. It has no effect on timing or frame rate.',
        },
      ],
    }),
    {
      id: 'other-controls',
      kind: 'text',
      title: 'Three more on a real scanner',
      paragraphs: [
        '**Time gain compensation (TGC)** is a row of sliders, each the gain for one depth. Set them so that muscle is the same grey near and far.',
        '**Focus** is the depth at which the beam is narrowest. Put it level with what you are studying.',
        '**Sector width** trades field of view for speed. A narrow sector has fewer lines to draw, so the frame rate rises.',
      ],
    },
    createQuiz({
      id: 'frame-rate',
      title: 'How do you raise the frame rate?',
      paragraphs: [
        'A fast heart looks jerky, and you want more frames in each beat.',
      ],
      answer: {
        text: 'Less depth and a narrower sector',
        explanation:
          'Shorter lines return sooner and there are fewer of them, so each frame takes less time.',
      },
      distractors: [
        {
          text: 'More depth and a narrower sector',
          explanation:
            'The narrow sector helps, but extra depth makes every line wait longer for its echoes.',
        },
        {
          text: 'Less depth and a wider sector',
          explanation:
            'The shorter lines help, but a wider sector adds more of them to every frame.',
        },
        {
          text: 'More depth and a wider sector',
          explanation:
            'That means more lines, each waiting longer. It is the slowest setting of all.',
        },
      ],
    }),
    {
      id: 'tidy-up',
      kind: 'probeTask',
      title: 'Rescue a badly set image',
      paragraphs: [
        'The last operator left the scanner too deep and too bright. Open Adjust and put both right, then correct the tilt.',
        'The meter judges only the probe. The settings are for your own eye.',
      ],
      targetViewId: 'plax',
      start: {
        viewId: 'plax',
        poseOffset: { tiltDeg: -18 },
        depthMm: 220,
        gainDb: 12,
      },
    },
  ],
};
