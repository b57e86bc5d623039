import { getView } from '../../../src/content/views';
import {
  convertImageToViewport,
  createSectorLayout,
} from '../../../src/simulator/imaging/sectorGeometry';
import { findAnchors } from './findAnchors';

const LABEL_MAP_ROW_COUNT = 128;

const roundFraction = value => Number(value.toFixed(3));

/** One structure for each item of the view's checklist: the largest in view. */
function chooseStructureIds({ viewId, extraStructureIds = [] }, labelMaps) {
  const landmarkIds = getView(viewId).landmarks.flatMap(({ structureIds }) =>
    Object.keys(findAnchors(labelMaps, structureIds)).slice(-1),
  );
  return [...new Set([...landmarkIds, ...extraStructureIds])];
}

/** The overlay entry for `media`, from the label maps of the frames in `requests`. */
export async function createOverlay(harness, media, requests) {
  const labelMaps = [];
  for (const request of requests) {
    labelMaps.push(
      await harness.readLabelMap({ ...request, rowCount: LABEL_MAP_ROW_COUNT }),
    );
  }
  const { width, height, depthMm } = requests[0];
  const layout = createSectorLayout(requests[0]);
  const convertToFractions = imagePoint => {
    const { x, y } = convertImageToViewport(layout, imagePoint);
    return [roundFraction(x / width), roundFraction(y / height)];
  };
  const anchors = Object.entries(
    findAnchors(labelMaps, chooseStructureIds(media, labelMaps)),
  );
  const [apexX, apexY] = convertToFractions({ x: 0, y: 0 });
  return {
    aspectRatio: roundFraction(width / height),
    sector: {
      apexX,
      apexY,
      depthFraction: roundFraction((depthMm * layout.pointsPerMm) / height),
      depthMm,
    },
    anchors: Object.fromEntries(
      anchors.map(([structureId, point]) => [
        structureId,
        convertToFractions(point),
      ]),
    ),
  };
}
