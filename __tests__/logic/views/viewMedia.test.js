import fs from 'node:fs';
import { CASES } from '../../../src/content/cases';
import { getMediaAsset } from '../../../src/content/media';
import { VIEWS } from '../../../src/content/views';
import {
  CLINICAL_OVERLAYS,
  getClipOverlay,
  parseOverlays,
} from '../../../src/content/views/overlays';

const REFERENCE_CLIP_IDS = [
  ...VIEWS.flatMap(view => [view.simulationAssetId, view.referenceClipId]),
  ...CASES.flatMap(({ clipIds = {} }) => Object.values(clipIds)),
];

function getLabel(mediaId, structureId) {
  return getClipOverlay(mediaId).labels.find(
    label => label.structureId === structureId,
  );
}

describe.each(VIEWS.map(view => [view.id, view]))('%s', (_viewId, view) => {
  test('has a thumbnail, a still, a loop and an overlay of our own', () => {
    const assets = [
      view.thumbnailId,
      view.stillId,
      view.simulationAssetId,
      view.overlayId,
    ].map(getMediaAsset);
    expect(assets).toMatchObject(
      ['image', 'image', 'clip', 'overlay'].map(type => ({
        type,
        appAuthored: true,
      })),
    );
  });

  test('has an H.264 loop of 400 kB or less', () => {
    const bytes = fs.readFileSync(getMediaAsset(view.simulationAssetId).file);
    expect(bytes.includes('avc1')).toBe(true);
    expect(bytes.length).toBeLessThanOrEqual(400_000);
  });
});

test.each([...new Set(REFERENCE_CLIP_IDS)])(
  '%s has labels, for a frame of its shape',
  mediaId => {
    const { width, height } = getMediaAsset(mediaId);
    const { labels, aspectRatio } = getClipOverlay(mediaId);
    expect(labels.length).toBeGreaterThan(0);
    expect(aspectRatio).toBeCloseTo(width / height);
  },
);

test.each(['plax_normal', 'plax-loop'])(
  'in %s the RV is above the LV, and the LA to its right',
  mediaId => {
    const leftVentricle = getLabel(mediaId, 'left-ventricle');
    expect(getLabel(mediaId, 'right-ventricle').y).toBeLessThan(
      leftVentricle.y,
    );
    expect(getLabel(mediaId, 'left-atrium').x).toBeGreaterThan(leftVentricle.x);
  },
);

test('every clinical overlay is credited as model-labelled', () => {
  const credits = CLINICAL_OVERLAYS.map(({ id }) => getMediaAsset(id).changes);
  expect(credits.filter(text => !text.startsWith('Model-labelled'))).toEqual(
    [],
  );
});

test('an invalid overlay is dropped and its neighbour is kept', () => {
  const overlays = parseOverlays({
    outside: { aspectRatio: 1, anchors: { liver: [1.2, 0.5] } },
    unknown: { aspectRatio: 1, anchors: { spleen: [0.5, 0.5] } },
    valid: { aspectRatio: 1, anchors: { liver: [0.5, 0.25] } },
  });
  expect(overlays).toMatchObject([
    { mediaId: 'valid', labels: [{ text: 'Liver', x: 0.5, y: 0.25 }] },
  ]);
});
