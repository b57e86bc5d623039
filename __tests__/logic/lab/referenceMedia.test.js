import { chooseReferenceMedia } from '../../../src/screens/ProbeLab/compare/chooseReferenceMedia';

const NORMAL_CLIP = { 'plax_normal.mp4': 1 };
const BOTH_CLIPS = { ...NORMAL_CLIP, 'plax_mitral_stenosis.mp4': 2 };

test.each([
  ['normal', {}, 'plax-loop', false],
  ['normal', BOTH_CLIPS, 'plax_normal', false],
  ['mitral-stenosis', BOTH_CLIPS, 'plax_mitral_stenosis', false],
  ['mitral-stenosis', NORMAL_CLIP, 'plax_normal', true],
  ['mitral-stenosis', {}, 'plax-loop', true],
])(
  'the %s case with %j bundled is compared with %s',
  (caseId, clinicalMedia, mediaId, showsOtherHeart) => {
    expect(
      chooseReferenceMedia({ viewId: 'plax', caseId, clinicalMedia }),
    ).toEqual({ mediaId, showsOtherHeart });
  },
);
