/** Public data whose measurements shaped the model. None of their files is bundled. */
export const ANATOMY_SOURCES = [
  {
    id: 'bodyparts3d',
    title: 'BodyParts3D',
    creator: '© The Database Center for Life Science',
    licence: 'CC BY 4.0; lungs from version 3.0, CC BY-SA 2.1 JP',
    changes:
      'Measurements of the torso, skeleton, lungs and liver were taken from it. Landmarks are model-labelled.',
    sourceUrl: 'https://dbarchive.biosciencedbc.jp/en/bodyparts3d/',
  },
  {
    id: 'totalsegmentator',
    title: 'TotalSegmentator test CT',
    creator: 'Jakob Wasserthal, University Hospital Basel',
    licence: 'Apache-2.0 repository, with no separate data licence',
    changes:
      'Measurements of the heart were taken from it. Segmentation and landmarks are model-labelled.',
    sourceUrl: 'https://github.com/wasserth/TotalSegmentator',
  },
];
