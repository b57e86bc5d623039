import { createQuiz } from '../../createQuiz';

export const PSAX_VENTRICLE_LESSON = {
  id: 'psax-ventricle',
  title: 'Short axis: the ventricle',
  summary: 'Mitral, papillary and apical levels.',
  thumbnail: { mediaId: 'psax-papillary-thumbnail' },
  sourceIds: ['ase-2019-comprehensive-tte', 'ase-eacvi-2015-chamber'],
  steps: [
    {
      id: 'levels',
      kind: 'media',
      title: 'Slice it like a loaf',
      picture: {
        options: [
          { label: 'Levels', illustrationId: 'short-axis-levels' },
          { label: 'Mitral', mediaId: 'scan-plane-psax-mitral' },
          { label: 'Papillary', mediaId: 'scan-plane-psax-papillary' },
          { label: 'Apical', mediaId: 'scan-plane-psax-apical' },
        ],
      },
      paragraphs: [
        'Keep the marker at the left shoulder and aim progressively towards the **apex**. Each level has its own landmark: the mitral leaflets, then the papillary muscles that anchor them, then neither.',
        'At every level the left ventricle should be **round**.',
      ],
    },
    {
      id: 'mitral-level',
      kind: 'media',
      title: 'Mitral level: the fish mouth',
      picture: { mediaId: 'psax-mitral-loop' },
      paragraphs: [
        'The two leaflets open and shut like a fish’s mouth. The **anterior** leaflet is the upper lip and the **posterior** the lower.',
        'The walls around them are the basal segments. The right ventricle is the crescent at the top left.',
      ],
    },
    {
      id: 'to-mitral',
      kind: 'probeTask',
      title: 'Tilt down to the mitral valve',
      paragraphs: [
        'From the aortic valve, tilt towards the apex. The small circle of the aorta gives way to the large ring of the ventricle, with the leaflets inside.',
      ],
      targetViewId: 'psax-mitral',
      start: { viewId: 'psax-aortic' },
    },
    {
      id: 'papillary-level',
      kind: 'media',
      title: 'Papillary level: the workhorse',
      picture: { viewId: 'psax-papillary' },
      paragraphs: [
        'The leaflets have gone, and two muscles bulge into the cavity: **posteromedial** at about 8 o’clock and **anterolateral** at about 4.',
        'All three coronary arteries supply this slice. Look at the centre of the cavity and check that every wall thickens and moves in towards it.',
      ],
    },
    {
      id: 'to-papillary',
      kind: 'probeTask',
      title: 'Go on to the papillary muscles',
      paragraphs: [
        'Tilt further the same way, until no leaflet flicks into the cavity and both muscles are attached to the wall.',
      ],
      targetViewId: 'psax-papillary',
      start: { viewId: 'psax-mitral' },
    },
    createQuiz({
      id: 'marked-muscle',
      title: 'What is the marked structure?',
      picture: {
        mediaId: 'psax-papillary-still',
        markedStructureId: 'anterolateral-papillary-muscle',
      },
      answer: {
        text: 'Anterolateral papillary muscle',
        explanation:
          'It is the one on screen right, the marker’s side, away from the right ventricle.',
      },
      distractors: [
        {
          text: 'Posteromedial papillary muscle',
          explanation:
            'That is its partner on screen left, near where the septum meets the inferior wall.',
        },
        {
          text: 'Posterior mitral leaflet',
          explanation:
            'A leaflet is a thin line that flicks open and shut. This is a solid mound of muscle.',
        },
      ],
    }),
    {
      id: 'apical-level',
      kind: 'media',
      title: 'Apical level: slide, then tilt',
      picture: { mediaId: 'psax-apical-loop' },
      paragraphs: [
        'Beyond the papillary muscles the cavity is small and smooth, and the right ventricle has almost gone.',
        'Tilt alone would cut the apex obliquely. **Slide** a rib space down and a little outwards, so that the beam still crosses the ventricle at right angles.',
      ],
    },
    {
      id: 'to-apex',
      kind: 'probeTask',
      title: 'Follow the ventricle to its apex',
      paragraphs: [
        'Slide towards the apex, then adjust the tilt until the cavity is a small circle with no papillary muscle in it.',
      ],
      targetViewId: 'psax-apical',
      start: { viewId: 'psax-papillary' },
    },
    createQuiz({
      id: 'which-level',
      title: 'Which level is this?',
      picture: { mediaId: 'psax-mitral-early-diastole' },
      answer: {
        text: 'Mitral valve',
        explanation:
          'Two thin leaflets outline an opening inside the ring of the ventricle.',
      },
      distractors: [
        {
          text: 'Aortic valve',
          explanation:
            'There the circle is small, with three cusps, and the atria lie behind it.',
        },
        {
          text: 'Papillary muscle',
          explanation:
            'There you see two solid mounds on the wall and nothing crossing the cavity.',
        },
        {
          text: 'LV apex',
          explanation:
            'The apical cavity is much smaller than this, and empty.',
        },
      ],
    }),
  ],
};
