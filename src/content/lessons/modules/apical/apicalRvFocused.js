import { createQuiz } from '../../createQuiz';

export const APICAL_RV_FOCUSED_LESSON = {
  id: 'apical-rv-focused',
  title: 'RV-focused view',
  summary: 'Show the right ventricle at its widest.',
  thumbnail: { mediaId: 'apical-rv-focused-thumbnail' },
  sourceIds: ['ase-2025-right-heart', 'ase-eacvi-2015-chamber'],
  steps: [
    {
      id: 'crescent',
      kind: 'media',
      title: 'A crescent has no single width',
      picture: { illustrationId: 'rv-crescent' },
      paragraphs: [
        'The right ventricle wraps around the left. Planes that all look like a 4-chamber view can cut it at very different widths, and its free wall often hides behind the sternum.',
        'So we agree on one plane: through the centre of the LV and the **widest** part of the RV base.',
      ],
    },
    {
      id: 'how',
      kind: 'media',
      title: 'Move out, aim in',
      picture: {
        options: [
          { label: 'Probe', mediaId: 'probe-position-apical-rv-focused' },
          { label: 'Inside', mediaId: 'scan-plane-apical-rv-focused' },
        ],
      },
      paragraphs: [
        'From the 4-chamber view, slide a little **laterally** and aim back towards the right ventricle.',
        'Then rotate a few degrees each way, and stop where the RV base is widest. Keep the **LV apex** at the top of the sector, and keep the aorta out.',
      ],
    },
    {
      id: 'compare',
      kind: 'media',
      title: 'What you gain',
      picture: {
        isLabelled: true,
        options: [
          { label: 'RV-focused', mediaId: 'apical-rv-focused-loop' },
          { label: 'Standard', mediaId: 'apical-4-chamber-loop' },
        ],
      },
      paragraphs: [
        'The whole **free wall** is now in the sector, from the ring of the tricuspid valve (its **annulus**) to the apex. Losing some of the LV’s lateral wall is acceptable.',
        'Watch the annulus. A healthy right ventricle pumps mostly by shortening, pulling its base briskly towards the apex.',
      ],
    },
    {
      id: 'focus-on-rv',
      kind: 'probeTask',
      title: 'Focus on the right ventricle',
      paragraphs: [
        'The change is small. Slide slightly outwards, then rotate and tilt until the right ventricle is at its widest with its free wall in view.',
      ],
      targetViewId: 'apical-rv-focused',
      start: { viewId: 'apical-4-chamber' },
    },
    createQuiz({
      id: 'marked-wall',
      title: 'What is the marked structure?',
      picture: {
        mediaId: 'apical-rv-focused-still',
        markedStructureId: 'rv-free-wall',
      },
      answer: {
        text: 'RV free wall',
        explanation:
          'It is the thin outer wall of the right ventricle, and the reason for taking this view.',
      },
      distractors: [
        {
          text: 'Ventricular septum',
          explanation:
            'The septum is the thick wall between the two ventricles.',
        },
        {
          text: 'LV lateral wall',
          explanation:
            'That is on the far side of the left ventricle, on screen right.',
        },
      ],
    }),
    createQuiz({
      id: 'rv-at-apex',
      title: 'What should you suspect first?',
      paragraphs: [
        'In a healthy volunteer the right ventricle sits under the point of the sector, and looks as large as the left.',
      ],
      answer: {
        text: 'The probe is too medial',
        explanation:
          'You are over the RV, which exaggerates it. Slide out until the LV apex is at the top, then judge again.',
      },
      distractors: [
        {
          text: 'The probe is too lateral',
          explanation:
            'From further out the LV stays at the top of the sector, and the RV tends to look smaller.',
        },
        {
          text: 'The depth is too shallow',
          explanation:
            'Depth magnifies both ventricles equally and cannot change which one is at the top.',
        },
      ],
    }),
  ],
};
