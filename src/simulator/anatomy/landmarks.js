// Named points, directions and vessel paths in the body frame, at end-diastole and end-expiration.
import { MIDDLE_HEPATIC_VEIN_NODES, getIvcNodes } from './abdomen';
import {
  SINOTUBULAR_LEVEL_MM,
  SINUS_LEVEL_MM,
  getAscendingAortaNodes,
} from './aorticRoot';
import { IVC_JUNCTION, getAtrialCenters } from './atria';
import { getFrameAxis, transformDirection, translatePoint } from './frames';
import { MID_SEPTAL_DIRECTION, SEPTAL_DIRECTION } from './heartLayout';
import { getPulmonaryNodes } from './pulmonaryArtery';
import { getRvNodes } from './rightVentricle';
import { ANEURYSM_CENTER, getAortaNodes } from './thorax';

const convertToVector = ([x, y, z]) => ({ x, y, z });
const convertToPathNode = node => ({
  ...convertToVector(node),
  radiusMm: node[3],
});
const mapValues = (object, transform) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value)]),
  );

function getHeartLandmarks(parameters, layout) {
  const { getLvPoint, getValvePoint, mitralRadiiMm, tricuspidRadiiMm } = layout;
  const rvNodes = getRvNodes(parameters, layout);
  const pulmonaryNodes = getPulmonaryNodes(parameters, layout);
  const atrialCenters = getAtrialCenters(parameters, layout);
  const mitralCenter = getValvePoint('mitral', [0, 0, 0]);
  const lvApex = getLvPoint([0, 0, 85]);
  // A rheumatic valve is a funnel, whose orifice lies further into the ventricle.
  const leafletTipLevelMm =
    parameters.mitralTentingMm +
    10.5 +
    4.5 * parameters.mitralRheumaticSeverity;
  // By end-systole the annulus has carried the closed leaflets this far.
  const systolicCoaptationLevelMm =
    6.5 + 1.1 * parameters.mitralAnnularExcursionMm;
  const getAxisPoint = levelMm => [
    layout.lvCenter[0],
    layout.lvCenter[1],
    levelMm,
  ];
  return {
    lvApex,
    lvApexEpicardial: translatePoint(lvApex, [
      0,
      0,
      0.65 * parameters.posteriorWallThicknessMm,
    ]),
    lvBase: translatePoint(
      getAxisPoint(0),
      MID_SEPTAL_DIRECTION,
      -parameters.septalFlatteningMm,
    ),
    lvMitralLevel: getAxisPoint(
      Math.max(leafletTipLevelMm, systolicCoaptationLevelMm),
    ),
    lvCenter: getLvPoint([0, 0, 36]),
    lvMidLevel: getLvPoint([0, 0, 43]),
    lvPapillaryLevel: getLvPoint([0, 0, 47]),
    lvApicalLevel: getLvPoint([0, 0, 68]),
    mitralCenter,
    mitralLeafletTips: getAxisPoint(leafletTipLevelMm),
    mitralAnnulusSeptal: translatePoint(
      mitralCenter,
      SEPTAL_DIRECTION,
      mitralRadiiMm[0] + 1,
    ),
    mitralAnnulusLateral: translatePoint(
      mitralCenter,
      SEPTAL_DIRECTION,
      -mitralRadiiMm[0] - 1,
    ),
    lvotCenter: getValvePoint('aortic', [0, 0, -5]),
    aorticCenter: getValvePoint('aortic', [0, 0, 0]),
    aorticSinusCenter: getValvePoint('aortic', [0, 0, SINUS_LEVEL_MM]),
    sinotubularJunction: getValvePoint('aortic', [0, 0, SINOTUBULAR_LEVEL_MM]),
    tricuspidCenter: getValvePoint('tricuspid', [0, 0, 0]),
    tricuspidAnnulusLateral: getValvePoint('tricuspid', [
      0,
      -tricuspidRadiiMm[1] - 1,
      0,
    ]),
    rvCenter: translatePoint(rvNodes.margin[1], [9.5, 9, -8]),
    // The base is widest on the side of the acute margin, behind the tricuspid centre.
    rvBasalCenter: translatePoint(
      getValvePoint('tricuspid', [0, 0, 0]),
      [-6.8, -4, 16],
    ),
    rvApex: translatePoint(rvNodes.margin[2], [0, 0, 6]),
    rvotCenter: rvNodes.outflow[2],
    pulmonaryCenter: getValvePoint('pulmonary', [0, 0, 0]),
    rightPulmonaryArtery: pulmonaryNodes.right[1],
    leftPulmonaryArtery: pulmonaryNodes.left[1],
    laCenter: atrialCenters.left,
    raCenter: atrialCenters.right,
    fossaOvalis: atrialCenters.fossaOvalis,
    parasternalWindow: [0, 85, 36],
    lowParasternalWindow: [-4, 66, 72],
    apicalWindow: translatePoint(lvApex, [0, 0, 28]),
  };
}

function getBodyLandmarks(parameters, layout) {
  const { arch, descending, abdominal } = getAortaNodes(layout);
  const ivcNodes = getIvcNodes(parameters);
  return {
    ascendingAorta: arch[0],
    aorticArch: arch[3],
    proximalDescendingAorta: arch[arch.length - 1],
    descendingAorta: descending[1],
    abdominalAortaProximal: abdominal[0],
    abdominalAortaDistal: abdominal[1],
    infrarenalAorta: parameters.aneurysmDiameterMm
      ? ANEURYSM_CENTER
      : [7.8, -152, -92.6],
    ivcJunction: IVC_JUNCTION,
    ivcHepatic: translatePoint(ivcNodes[1], [0, -10, 0]),
    ivcDistal: ivcNodes[2],
    hepaticVein: MIDDLE_HEPATIC_VEIN_NODES[1],
    subcostalWindow: [-8, -59, -2],
    abdominalWindow: [7, parameters.aneurysmDiameterMm ? -128 : -108, -2],
    suprasternalWindow: [4, 160, -73],
  };
}

export function createLandmarks(parameters, layout) {
  return mapValues(
    {
      ...mapValues(getHeartLandmarks(parameters, layout), layout.convertToBody),
      ...getBodyLandmarks(parameters, layout),
    },
    convertToVector,
  );
}

/** Unit vectors of forward flow through each valve. */
export const createFlowAxes = ({ valveFrames, heartToBody }) =>
  mapValues(valveFrames, frame =>
    convertToVector(transformDirection(heartToBody, getFrameAxis(frame))),
  );

/** Vessel centre lines, in the order in which blood passes their nodes. */
export function createFlowPaths(parameters, layout) {
  const { arch, descending, abdominal } = getAortaNodes(layout);
  const paths = {
    aorta: [
      ...getAscendingAortaNodes(parameters, layout).map(layout.convertToBody),
      ...arch.slice(1),
    ],
    descendingAorta: [arch[arch.length - 1], ...descending, ...abdominal],
    pulmonaryArtery: getPulmonaryNodes(parameters, layout).trunk.map(
      layout.convertToBody,
    ),
    inferiorVenaCava: getIvcNodes(parameters).reverse(),
    hepaticVein: [...MIDDLE_HEPATIC_VEIN_NODES].reverse(),
  };
  return mapValues(paths, nodes => nodes.map(convertToPathNode));
}
