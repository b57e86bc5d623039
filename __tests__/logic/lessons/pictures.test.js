import { LESSON_STILLS } from '../../../scripts/generateAssets/media/lessonStills';
import { LESSONS } from '../../../src/content/lessons';
import { getCallipers } from '../../../src/content/lessons/callipers';
import { getPictureMediaId } from '../../../src/content/lessons/pictureMedia';
import { getMediaAsset } from '../../../src/content/media';
import { VIEWS } from '../../../src/content/views';
import { getClipOverlay } from '../../../src/content/views/overlays';
import { getGroundTruth } from '../../../src/simulator/anatomy/groundTruth';
import { findInvalidPaths, STEPS } from './courseSteps';

const ASSET_MODULE = 1;

const PICTURES = [
  ...STEPS.filter(step => step.picture).flatMap(({ picture, path }) =>
    (picture.options ?? [picture]).map(option => ({ ...option, path })),
  ),
  ...LESSONS.map(({ id, thumbnail }) => ({
    ...thumbnail,
    path: `${id}/thumbnail`,
  })),
];
const getPicturesWith = field => PICTURES.filter(picture => picture[field]);
const bundleClinicalMedia = mediaId => ({
  [getMediaAsset(mediaId).file]: ASSET_MODULE,
});

test('with no clinical media, every picture shows a committed asset', () => {
  const hasAsset = picture =>
    getMediaAsset(getPictureMediaId(picture, {}))?.appAuthored;
  expect(
    findInvalidPaths(
      PICTURES.filter(picture => !picture.illustrationId),
      hasAsset,
    ),
  ).toEqual([]);
});

test('every generated lesson still and cutaway is shown by a lesson', () => {
  const shownIds = PICTURES.map(picture => picture.mediaId);
  const generatedIds = [
    ...LESSON_STILLS.map(({ id }) => id),
    ...VIEWS.map(({ id }) => `scan-plane-${id}`),
  ];
  expect(generatedIds.filter(id => !shownIds.includes(id))).toEqual([]);
});

test('every clinical media id is in the manifest', () => {
  expect(
    findInvalidPaths(
      getPicturesWith('clinicalMediaId'),
      ({ clinicalMediaId }) => getMediaAsset(clinicalMediaId)?.isClinical,
    ),
  ).toEqual([]);
});

test('a view’s picture is its clinical clip only when that is bundled', () => {
  expect(getPictureMediaId({ viewId: 'plax' }, {})).toBe('plax-loop');
  expect(
    getPictureMediaId({ viewId: 'plax' }, bundleClinicalMedia('plax_normal')),
  ).toBe('plax_normal');
});

test('a bundled clinical clip replaces the simulated one', () => {
  const picture = {
    mediaId: 'mitral-stenosis-loop',
    clinicalMediaId: 'plax_mitral_stenosis',
  };
  expect(
    getPictureMediaId(picture, bundleClinicalMedia('plax_mitral_stenosis')),
  ).toBe('plax_mitral_stenosis');
});

test('every marked structure has a position in its picture’s overlay', () => {
  const isPositioned = ({ mediaId, markedStructureId }) =>
    getClipOverlay(mediaId).labels.some(
      label => label.structureId === markedStructureId,
    );
  expect(
    findInvalidPaths(getPicturesWith('markedStructureId'), isPositioned),
  ).toEqual([]);
});

test('callipers are drawn on a still of the view in which their length is defined', () => {
  const { lengths } = getGroundTruth('normal');
  const isOwnView = ({ mediaId, lengthIds }) =>
    lengthIds.every(lengthId => mediaId.startsWith(lengths[lengthId].viewId));
  expect(findInvalidPaths(getPicturesWith('lengthIds'), isOwnView)).toEqual([]);
});

test('read against the still’s depth scale, the LVIDd calliper is within 1 mm of the ground truth', () => {
  const { aspectRatio, sector } = getClipOverlay('plax-still');
  const [
    {
      endPoints: [start, end],
    },
  ] = getCallipers({ mediaId: 'plax-still', lengthIds: ['lvidd'] });
  const heightFraction = Math.hypot(
    (end.x - start.x) * aspectRatio,
    end.y - start.y,
  );
  const lengthMm = (heightFraction / sector.depthFraction) * sector.depthMm;
  expect(
    Math.abs(lengthMm - getGroundTruth('normal').lengths.lvidd.valueMm),
  ).toBeLessThan(1);
});
