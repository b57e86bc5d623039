// Structures that are too thin for the field grid, and are evaluated per sample.
//
// A valve's expressions are in its own frame: the annulus is the plane z = 0 and
// blood flows along +z. Each leaflet runs from the annulus to the nearest of the
// `coaptationLines`. Its belly and its tip turn about the hinge by separate
// angles, so it bends as it moves.
import {
  X,
  Y,
  abs,
  add,
  createNoise,
  min,
  mix,
  multiply,
  ramp,
  square,
  subtract,
} from './expressions';
import { PAPILLARY_MUSCLE_NODES } from './leftVentricle';
import { createSegment } from './shapes';

const toRadians = degrees => (degrees * Math.PI) / 180;

/** Three lines that meet at `center`, the first at `startDeg`. */
function createRadialLines(center, lengthMm, startDeg) {
  return [0, 120, 240].map(offsetDeg => {
    const angleRad = toRadians(startDeg + offsetDeg);
    return [
      center,
      [
        center[0] + lengthMm * Math.cos(angleRad),
        center[1] + lengthMm * Math.sin(angleRad),
      ],
    ];
  });
}

/** The belly trails the tip until the leaflet is fully open. */
const createTrailingAngle = (tipAngleRad, opening) =>
  multiply(tipAngleRad, mix(0.55, 1.08, opening));

function createMitralValve(parameters, { annulusScale, mitralRadiiMm }) {
  const {
    mitralOpeningFraction,
    mitralRheumaticSeverity,
    mitralTentingMm,
    mitralProlapseDeg,
  } = parameters;
  const smile = [
    [-15, -0.5],
    [-6, -5.5],
    [6, -5.5],
    [15, -0.5],
  ].map(point => point.map(value => value * annulusScale));
  const anteriorWeight = ramp(
    -7.5 * annulusScale,
    -3.5 * annulusScale,
    subtract(Y, multiply(0.022, square(X))),
  );
  const commissureWeight = subtract(1, min(multiply(0.0013, square(X)), 0.5));
  const freeAngleRad = multiply(
    'mitralOpening',
    commissureWeight,
    mix(toRadians(38), toRadians(72), anteriorWeight),
  );
  const prolapseRad =
    mitralProlapseDeg &&
    multiply(
      -toRadians(mitralProlapseDeg),
      ramp(0, 0.6, 'contraction'),
      subtract(1, anteriorWeight),
      subtract(1, 'mitralOpening'),
      ramp(15, 6, abs(X)),
    );
  const tipAngleRad = add(
    multiply(mitralOpeningFraction, freeAngleRad),
    prolapseRad,
  );
  const domeAngleRad = multiply(
    toRadians(62),
    ramp(0, 0.5, 'mitralOpening'),
    anteriorWeight,
    commissureWeight,
  );
  return {
    radiiMm: mitralRadiiMm,
    coaptationLines: smile
      .slice(1)
      .map((point, index) => [smile[index], point]),
    tipDepthMm: mix(
      mitralTentingMm + 3.5,
      mitralTentingMm - 0.5,
      ramp(0, 0.5, 'contraction'),
    ),
    bellyRatio: mix(0.45, -0.1, 'contraction'),
    commissureRiseMm: 0,
    coaptationLengthMm: mix(5.5, 4, 'contraction'),
    coaptationGapMm: 0,
    tipAngleRad,
    bellyAngleRad: add(
      mix(
        createTrailingAngle(
          multiply(mitralOpeningFraction, freeAngleRad),
          'mitralOpening',
        ),
        domeAngleRad,
        mitralRheumaticSeverity,
      ),
      multiply(1.6, prolapseRad),
    ),
    thicknessMm:
      0.3 + 0.3 * mitralRheumaticSeverity + 0.008 * mitralProlapseDeg,
    tipThickeningMm: 1.4 * mitralRheumaticSeverity,
    echoLevelDb: -16 + 3 * mitralRheumaticSeverity,
  };
}

function createTricuspidValve({ tricuspidRadiiMm }) {
  const tipAngleRad = multiply(toRadians(50), 'tricuspidOpening');
  return {
    radiiMm: tricuspidRadiiMm,
    coaptationLines: createRadialLines([0, 3], 10, 270 + 55),
    tipDepthMm: mix(7, 4.5, 'contraction'),
    bellyRatio: mix(0.45, -0.1, 'contraction'),
    commissureRiseMm: 0,
    coaptationLengthMm: 2,
    coaptationGapMm: 0,
    tipAngleRad,
    bellyAngleRad: createTrailingAngle(tipAngleRad, 'tricuspidOpening'),
    thicknessMm: 0.2,
    tipThickeningMm: 0,
    echoLevelDb: -16,
  };
}

function createSemilunarValve({
  opening,
  radiusMm,
  openingFraction = 1,
  calcification = 0,
  coaptationGapMm = 0,
}) {
  const tipAngleRad = multiply(openingFraction * toRadians(53), opening);
  return {
    radiiMm: [radiusMm, radiusMm],
    coaptationLines: createRadialLines([0, 0], 2 * radiusMm, 270),
    tipDepthMm: 5.5,
    bellyRatio: -0.2,
    commissureRiseMm: 7,
    coaptationLengthMm: 4,
    coaptationGapMm,
    tipAngleRad,
    bellyAngleRad: multiply(1.4, tipAngleRad),
    thicknessMm: calcification
      ? multiply(calcification, add(1.3, multiply(1.3, createNoise([3, 3, 3]))))
      : 0.05 + 0.2 * coaptationGapMm,
    tipThickeningMm: 0.5 * calcification,
    echoLevelDb: -17.5 + 8 * calcification,
  };
}

/** Each papillary muscle holds the edge of both leaflets, so its chordae swing as the valve opens. */
function createChordae(
  { mitralOpeningFraction, mitralTentingMm, mitralRheumaticSeverity },
  { getLvPoint, lvCenter, lvRadiusMm },
) {
  const opening = multiply(mitralOpeningFraction, 'mitralOpening');
  const parts = Object.values(PAPILLARY_MUSCLE_NODES).flatMap(([tipNode]) => {
    const tip = getLvPoint(tipNode).slice(0, 3);
    const x = 0.45 * tip[0];
    return [
      createSegment(tip, [
        x,
        mix(-7, 14, opening),
        mix(mitralTentingMm + 5, 22, opening),
      ]),
      createSegment(tip, [
        x,
        mix(-7, -15, opening),
        mix(mitralTentingMm + 5, 14, opening),
      ]),
    ];
  });
  return {
    structureId: 'chordae',
    bounds: [lvCenter[0] + 2, lvCenter[1] - 1, 21, lvRadiusMm + 1],
    radialMotionFraction: 0.8,
    distance: { parts, offset: 0.7 * mitralRheumaticSeverity },
    echoLevelDb: -24 + 6 * mitralRheumaticSeverity,
  };
}

/** `bounds` is an end-diastolic sphere [x, y, z, radius] that holds the structure at every opening. */
export function createThinStructures(parameters, layout) {
  const mountValve = (valveName, leaflets, centerDepthMm, marginMm) => ({
    structureId: `${valveName}-valve`,
    frame: layout.valveFrames[valveName],
    bounds: layout.getValvePoint(valveName, [
      0,
      0,
      centerDepthMm,
      leaflets.radiiMm[0] + marginMm,
    ]),
    // Leaflets follow the annulus, but the full radial contraction would distort them.
    radialMotionFraction: 0.25,
    echoLevelDb: leaflets.echoLevelDb,
    leaflets,
  });
  const aorticCusps = createSemilunarValve({
    opening: 'aorticOpening',
    radiusMm:
      parameters.lvotDiameterMm / 2 +
      1.5 +
      0.5 * parameters.aorticRootDilationMm,
    openingFraction: parameters.aorticOpeningFraction,
    calcification: parameters.aorticCalcification,
    coaptationGapMm: parameters.aorticCoaptationGapMm,
  });
  return {
    chordae: createChordae(parameters, layout),
    mitralValve: mountValve(
      'mitral',
      createMitralValve(parameters, layout),
      11,
      10,
    ),
    tricuspidValve: mountValve('tricuspid', createTricuspidValve(layout), 9, 7),
    aorticValve: mountValve('aortic', aorticCusps, 8, 7),
    pulmonaryValve: mountValve(
      'pulmonary',
      createSemilunarValve({ opening: 'pulmonaryOpening', radiusMm: 12 }),
      8,
      7,
    ),
  };
}
