import { getViewTarget } from '../../../content/views';
import { getGroundTruth } from '../../anatomy/groundTruth';
import {
  convertBodyToImage,
  convertImageToBody,
} from '../../imaging/sectorGeometry';
import { getProbeFrame } from '../../probe/probeFrame';
// Written by `npm run generate:assets -- borders`: "x,y x,y ..." in image mm at the view's target pose.
import CHAMBER_BORDERS from '../chamberBorders.json';
import { measureCalliper } from '../tools';
import { BORDER_PLANES } from './borderPlanes';

const parsePoints = text =>
  text.split(' ').map(pair => {
    const [x, y] = pair.split(',').map(Number);
    return { x, y };
  });

/** With a `volumeName` the measurement is that volume of the ground truth; otherwise it is the area in the plane. */
function defineBorder({ volumeName, ...definition }) {
  const { viewId, moment } = BORDER_PLANES[definition.id];
  const getBorder = caseId =>
    parsePoints(CHAMBER_BORDERS[caseId][definition.id]);
  const measureTrueBorder = caseId =>
    measureCalliper({
      toolId: 'border',
      points: getBorder(caseId),
      scan: { mode: '2d' },
    });
  return {
    viewIds: [viewId],
    moment,
    modes: ['2d', 'colour'],
    toolIds: ['border'],
    positionToleranceMm: 9,
    relativeTolerance: 0.15,
    ...(volumeName
      ? { quantityId: 'volume', unit: 'mL', decimals: 0 }
      : { quantityId: 'area', unit: 'cm²', decimals: 1 }),
    getTrueValue: caseId =>
      volumeName
        ? getGroundTruth(caseId)[volumeName]
        : measureTrueBorder(caseId).area.value,
    getBestReading: caseId =>
      measureTrueBorder(caseId)[volumeName ? 'volume' : 'area'].value,
    getPoints({ caseId, pose }) {
      const targetFrame = getProbeFrame(getViewTarget(viewId, caseId).pose);
      const probeFrame = getProbeFrame(pose);
      return getBorder(caseId).map(point =>
        convertBodyToImage(probeFrame, convertImageToBody(targetFrame, point)),
      );
    },
    ...definition,
  };
}

const LV_PLACEMENT =
  'Follow the inner border from hinge to hinge, right up into the apex.';
const ATRIAL_PLACEMENT =
  'Go from hinge to hinge, and cut across the mouths of the veins.';

const DIASTOLIC_LV = {
  volumeName: 'lvEdvMl',
  referenceId: 'lv-end-diastolic-volume',
  placement: LV_PLACEMENT,
};
const SYSTOLIC_LV = {
  volumeName: 'lvEsvMl',
  referenceId: 'lv-end-systolic-volume',
  placement: LV_PLACEMENT,
};
const LEFT_ATRIUM = {
  referenceId: 'la-area',
  extraOutputs: { laLength: 'length' },
  placement: ATRIAL_PLACEMENT,
};

export const BORDER_DEFINITIONS = [
  { ...DIASTOLIC_LV, id: 'endDiastolicVolume', name: 'LV EDV (A4C)' },
  { ...SYSTOLIC_LV, id: 'endSystolicVolume', name: 'LV ESV (A4C)' },
  { ...DIASTOLIC_LV, id: 'twoChamberDiastolicVolume', name: 'LV EDV (A2C)' },
  { ...SYSTOLIC_LV, id: 'twoChamberSystolicVolume', name: 'LV ESV (A2C)' },
  { ...LEFT_ATRIUM, id: 'areaFourChamber', name: 'LA area (A4C)' },
  { ...LEFT_ATRIUM, id: 'areaTwoChamber', name: 'LA area (A2C)' },
  {
    id: 'raArea',
    name: 'RA area',
    referenceId: 'ra-area',
    extraOutputs: { raLength: 'length' },
    placement: ATRIAL_PLACEMENT,
  },
].map(defineBorder);
