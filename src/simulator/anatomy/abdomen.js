// Body frame, mm, at end-expiration. The whole table descends with the diaphragm.
import {
  Y,
  Z,
  abs,
  add,
  createNoise,
  max,
  min,
  multiply,
  ramp,
  subtract,
} from './expressions';
import {
  createEllipsoid,
  createReference,
  createSphere,
  createTube,
} from './shapes';

/** Quiet inspiration narrows the IVC by this fraction of its collapse on a sniff. */
const QUIET_COLLAPSE_FRACTION = 0.35;
const IVC_AXIS_Z_MM = -100;

/** From the right atrium down to the iliac veins. */
export function getIvcNodes({ ivcDiameterMm }) {
  const radiusMm = ivcDiameterMm / 2;
  return [
    [-18, 0, -97, radiusMm + 1],
    [-18, -26, IVC_AXIS_Z_MM, radiusMm],
    [-17, -80, IVC_AXIS_Z_MM, radiusMm],
    [-15, -230, -98, 0.75 * radiusMm],
  ];
}

export const MIDDLE_HEPATIC_VEIN_NODES = [
  [-18, -15, -96, 4.6],
  [-17, -30, -79, 3.9],
  [-18, -47, -62, 3],
  [-27, -70, -46, 1.6],
];

/** The vein flattens from front to back, except where the diaphragm holds it open. */
function createInferiorVenaCava(parameters) {
  const { ivcDiameterMm, ivcCollapseFraction } = parameters;
  const effort = max(multiply(QUIET_COLLAPSE_FRACTION, 'inspiration'), 'sniff');
  const collapseMm = multiply(
    (ivcCollapseFraction * ivcDiameterMm) / 2,
    effort,
    ramp(-8, -30, Y),
    ramp(-130, -70, Y),
  );
  const slab = subtract(
    abs(subtract(Z, IVC_AXIS_Z_MM)),
    add(ivcDiameterMm / 2, multiply(6, ramp(-26, -4, Y))),
  );
  return {
    parts: [createTube(...getIvcNodes(parameters))],
    clip: [add(slab, collapseMm)],
    clipBlend: 0.5,
    subtract: [createReference('descendingAorta', 4)],
    subtractBlend: 2,
  };
}

export function createAbdomen(parameters) {
  return {
    diaphragm: {
      blend: 22,
      parts: [
        createEllipsoid([-45, -122, -72], [110, 128, 150]),
        createEllipsoid([55, -135, -72], [105, 118, 140]),
        createSphere([0, -230, -110], 160),
      ],
      subtract: [createReference('pericardium', 0.5)],
      subtractBlend: 6,
    },
    abdominalCavity: max('diaphragm', 'trunkCavity'),
    lung: max('pleuralCavity', subtract(2, 'diaphragm')),
    liver: {
      blend: 20,
      parts: [
        createEllipsoid([-66, -58, -88], [72, 84, 78]),
        createEllipsoid([0, -42, -50], [74, 66, 37], [0, 0.55, 1]),
      ],
      offset: multiply(1.5, createNoise([14, 14, 14])),
      clip: [
        createReference('diaphragm', -1.5),
        createReference('trunkCavity', -0.5),
      ],
      clipBlend: 3,
    },
    stomach: createTube(
      [66, -62, -112, 34],
      [60, -106, -74, 23],
      [32, -146, -44, 12],
    ),
    inferiorVenaCava: createInferiorVenaCava(parameters),
    hepaticVeins: {
      parts: [
        createTube(...MIDDLE_HEPATIC_VEIN_NODES),
        createTube([-13, -17, -95, 4], [2, -30, -77, 3.2], [24, -42, -58, 1.6]),
        createTube(
          [-21, -19, -104, 5],
          [-45, -32, -110, 4.2],
          [-80, -58, -115, 2.5],
        ),
      ],
      offset: 0.2 * (parameters.ivcDiameterMm - 18),
    },
    systemicVeins: { blend: 3, parts: ['inferiorVenaCava', 'hepaticVeins'] },
    portalVein: min(
      createTube(
        [36, -112, -66, 3.2],
        [-6, -116, -64, 4.5],
        [-34, -84, -76, 5.5],
        [-74, -70, -82, 3],
      ),
      createTube([-32, -80, -74, 4], [-12, -70, -56, 3], [22, -62, -44, 1.2]),
    ),
  };
}
