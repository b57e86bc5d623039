import { createQuiz } from '../../createQuiz';

export const HOW_THE_IMAGE_FORMS_LESSON = {
  id: 'how-the-image-forms',
  title: 'How the image forms',
  summary: 'Pulses, echoes and why blood is black.',
  thumbnail: { mediaId: 'scan-plane-plax' },
  sourceIds: ['ase-2019-comprehensive-tte'],
  steps: [
    {
      id: 'pulse-and-echo',
      kind: 'media',
      title: 'Depth is time',
      picture: { illustrationId: 'pulse-echo' },
      paragraphs: [
        'The probe sends a short pulse of sound, then listens. Each boundary between tissues returns a little of it.',
        'The scanner assumes that sound travels at **1540 m/s** in a straight line. It draws a late echo deep and a strong echo bright. One pulse gives one line; a fan of about a hundred lines gives the **sector**.',
        'The pitch of the sound is its **frequency**. A higher one shows finer detail, but fades sooner in the body.',
      ],
    },
    {
      id: 'chambers',
      kind: 'media',
      title: 'What you are looking for',
      picture: { illustrationId: 'heart-chambers' },
      paragraphs: [
        'The heart is two pumps, divided by the **septum**. In blood-flow order:',
        '- **Right atrium (RA)**, tricuspid valve, **right ventricle (RV)**, pulmonary valve, lungs.',
        '- **Left atrium (LA)**, mitral valve, **left ventricle (LV)**, aortic valve, body.',
        'The tip is the **apex** and the valve end is the **base**. In the chest the heart lies on a slant, with the RV in front and the LA at the back.',
      ],
    },
    {
      id: 'grey-scale',
      kind: 'media',
      title: 'Read the greys',
      picture: { mediaId: 'plax-still' },
      paragraphs: [
        '- **Black** is fluid. Blood returns almost nothing.',
        '- **Grey** is muscle, which scatters a little sound in every direction.',
        '- **White** is a strong, smooth reflector: valves, calcium, and the sac around the heart, the **pericardium**.',
        'The point of the sector is the skin. Whatever is near the top of the screen is near the probe.',
      ],
    },
    createQuiz({
      id: 'nearest-chamber',
      title: 'Which chamber is marked?',
      picture: { mediaId: 'plax-still', markedStructureId: 'right-ventricle' },
      answer: {
        text: 'Right ventricle',
        explanation:
          'The RV lies just behind the sternum, so from the front it is always the first chamber under the chest wall.',
      },
      distractors: [
        {
          text: 'Left atrium',
          explanation:
            'The LA is the most posterior chamber. From the front of the chest it lies at the bottom of the sector.',
        },
        {
          text: 'Left ventricle',
          explanation:
            'The LV is the large, thick-walled chamber one layer deeper, behind the septum.',
        },
      ],
    }),
    {
      id: 'a-slice',
      kind: 'media',
      title: 'You see one thin slice',
      picture: { mediaId: 'scan-plane-plax' },
      paragraphs: [
        'The sector is a sheet of sound a few millimetres thick. Everything in front of it or behind it is invisible. In these cutaways the left heart is red and the right heart blue.',
        'A **view** is an agreed slice through agreed landmarks. Learning echo is learning to put this sheet where you want it, in a heart that you cannot see.',
      ],
    },
    {
      id: 'windows',
      kind: 'media',
      title: 'Four ways in',
      picture: { illustrationId: 'windows' },
      paragraphs: [
        'Bone absorbs ultrasound and air reflects it, so ribs and lung hide most of the heart. We look through four gaps, the **acoustic windows**: beside the sternum, at the apex, under the ribs and above the sternum.',
        'Even the film of air between probe and skin would turn the beam back. That is what the **gel** is for.',
      ],
    },
    createQuiz({
      id: 'frequency',
      title: 'How do you reach deeper?',
      paragraphs: [
        'In a large patient the far half of the image is dim and noisy. You may change the probe’s frequency.',
      ],
      answer: {
        text: 'Lower it, and lose some fine detail',
        explanation:
          'Low frequencies are absorbed less, so they reach further. The price is resolution. Adult echo uses about 2 to 5 MHz.',
      },
      distractors: [
        {
          text: 'Raise it, and gain some fine detail',
          explanation:
            'Higher frequencies give finer detail but are absorbed sooner, so the far field would get worse.',
        },
        {
          text: 'Leave it, as it has no effect on reach',
          explanation:
            'Absorption rises with frequency. It is one of the first things to change in a large patient.',
        },
      ],
    }),
    {
      id: 'first-view',
      kind: 'probeTask',
      title: 'Find your first view',
      paragraphs: [
        'This is the parasternal long axis, **PLAX**. The probe starts turned a little too far. Follow the hint beside the match meter, one small move at a time, then hold still while the ring fills.',
      ],
      targetViewId: 'plax',
      requiredMatch: 70,
      start: { viewId: 'plax', poseOffset: { y: 6, rotationDeg: 35 } },
    },
  ],
};
