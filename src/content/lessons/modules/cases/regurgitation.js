import { createQuiz } from '../../createQuiz';

export const REGURGITATION_LESSON = {
  id: 'regurgitation',
  title: 'Mitral and aortic regurgitation',
  summary: 'Look past the size of the jet.',
  thumbnail: { mediaId: 'colour-mitral-regurgitation' },
  sourceIds: ['ase-2017-regurgitation', 'acc-aha-2020-valve'],
  steps: [
    {
      id: 'jet-parts',
      kind: 'media',
      title: 'A jet has three parts',
      picture: { illustrationId: 'regurgitant-jet' },
      paragraphs: [
        'Blood **converges** on the hole, squeezes through a neck called the **vena contracta**, and sprays out as the **jet**.',
        'The spray catches the eye, but it changes with gain, scale and blood pressure. The neck and the convergence zone follow the size of the hole, so measure those.',
      ],
    },
    {
      id: 'mechanism',
      kind: 'media',
      title: 'Ask why it leaks',
      picture: {
        isLabelled: true,
        options: [
          {
            label: 'Long axis',
            mediaId: 'mitral-regurgitation-loop',
            clinicalMediaId: 'plax_flail_mitral_valve',
          },
          { label: 'From the apex', mediaId: 'case-mitral-regurgitation' },
        ],
      },
      paragraphs: [
        'In **primary** mitral regurgitation the valve is at fault: a leaflet prolapses, or a chord snaps and its tip flails into the atrium.',
        'In **secondary** regurgitation the leaflets are normal, but a dilated ventricle or atrium holds them apart. Either way, a chronic severe leak enlarges the left heart.',
      ],
      clinicalNote: 'This patient has a flail leaflet: a primary cause.',
    },
    {
      id: 'mitral-jet',
      kind: 'probeTask',
      hasScannerTools: true,
      title: 'Follow the mitral jet to the apex',
      paragraphs: [
        'Look at the valve with colour in PLAX, then move to the apex. Try to pick out all three parts of the jet in systole.',
      ],
      targetViewId: 'apical-4-chamber',
      caseId: 'mitral-regurgitation',
      start: { viewId: 'plax' },
    },
    {
      id: 'pisa',
      kind: 'text',
      title: 'Size the hole',
      paragraphs: [
        'Shift the colour baseline in the direction of the jet until the convergence zone is a clear hemisphere. Its radius gives the flow, and flow divided by the CW velocity gives the orifice. This is the proximal isovelocity surface area (**PISA**) method.',
      ],
      example: {
        calculatorId: 'mitral-regurgitation-orifice-area-pisa',
        values: { pisaRadius: 1, aliasingVelocity: 38, mrVelocity: 5 },
      },
      referenceIds: ['mitral-regurgitation'],
    },
    createQuiz({
      id: 'wall-jet',
      title: 'How does this jet’s area compare with the leak?',
      paragraphs: [
        'A thin mitral jet hugs the wall of the atrium and curls around its roof.',
      ],
      answer: {
        text: 'It understates the leak',
        explanation:
          'A jet that clings to a wall spreads out of your plane and draws in less blood. It often comes from a flail leaflet, and may be severe.',
      },
      distractors: [
        {
          text: 'It overstates the leak',
          explanation:
            'That is the risk with a central jet, which drags the blood around it along too.',
        },
        {
          text: 'It matches the leak closely',
          explanation:
            'Area is a rough guide at best, and least reliable for exactly this kind of jet.',
        },
      ],
    }),
    {
      id: 'aortic',
      kind: 'media',
      title: 'The aortic valve leaks in diastole',
      picture: {
        options: [
          { label: 'Colour', mediaId: 'colour-aortic-regurgitation' },
          { label: 'CW', mediaId: 'cw-aortic-regurgitation' },
          { label: '2D', mediaId: 'case-aortic-regurgitation' },
        ],
      },
      paragraphs: [
        'In PLAX, compare the jet’s width with the outflow tract just below the valve. From the apex, CW shows a fast signal **above** the baseline throughout diastole.',
        'The larger the leak, the sooner aortic and LV pressures meet, and the **steeper** the slope.',
        'In 2D the leak is invisible. Look for its effect, a dilated left ventricle.',
      ],
      referenceIds: ['aortic-regurgitation'],
    },
    {
      id: 'arch-flow',
      kind: 'probeTask',
      hasScannerTools: true,
      title: 'Go to the descending aorta',
      paragraphs: [
        'One of the best signs of a severe aortic leak lies far from the valve. Find the arch, where PW in the descending aorta can show blood running backwards.',
      ],
      targetViewId: 'suprasternal',
      caseId: 'aortic-regurgitation',
      start: { viewId: 'apical-5-chamber' },
    },
    createQuiz({
      id: 'severe-sign',
      title: 'Which finding points to a severe aortic leak?',
      answer: {
        text: 'Aortic flow reversed throughout diastole',
        explanation:
          'A brief early reversal is normal. One that lasts to the next QRS means that a large volume is going back.',
      },
      distractors: [
        {
          text: 'Jet velocity above 4 m/s in early diastole',
          explanation:
            'Almost every aortic leak is that fast, because the diastolic pressure difference is large.',
        },
        {
          text: 'CW slope almost flat throughout diastole',
          explanation:
            'That means that aortic pressure is holding up, which suggests a small leak.',
        },
      ],
    }),
  ],
};
