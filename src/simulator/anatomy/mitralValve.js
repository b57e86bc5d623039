// The mitral leaflets, in the valve's frame (see valves.js), and their chordae.
import { MathUtils } from 'three';
import {
  X,
  Y,
  abs,
  add,
  min,
  mix,
  multiply,
  ramp,
  square,
  subtract,
} from './expressions';
import { PAPILLARY_MUSCLE_NODES } from './leftVentricle';
import { NORMAL_PARAMETERS } from './parameters';
import { createSegment } from './shapes';

/** The line of closure in the normal annulus, from one commissure to the other. */
const COAPTATION_POINTS = [
  [-15, -0.5],
  [-6, -5.5],
  [6, -5.5],
  [15, -0.5],
];
/** Of each leaflet, beyond its belly. Deep tenting takes up some of it, and so does systolic pressure. */
const FREE_EDGE_LENGTH_MM = 9;
const ANTERIOR_OPENING_RAD = MathUtils.degToRad(72);
/** An anterior leaflet that nothing restricts swings on almost to the septum. */
const FREE_ANTERIOR_OPENING_RAD = MathUtils.degToRad(89);
const POSTERIOR_OPENING_RAD = MathUtils.degToRad(38);
const DOMING_RAD = MathUtils.degToRad(84);
const TETHERED_EDGE_RAD = MathUtils.degToRad(18);
const ANTERIOR_MOTION_RAD = MathUtils.degToRad(58);

/** The belly trails the tip until the leaflet is fully open. */
export const createTrailingAngle = (tipAngleRad, opening) =>
  multiply(tipAngleRad, mix(0.55, 1.08, opening));

/** 0 to 1: how far a lesion of the middle scallops has developed in this beat. */
const createSystolicWeight = leafletWeight =>
  multiply(
    leafletWeight,
    ramp(0.1, 0.7, 'contraction'),
    ramp(0.4, 0, 'mitralOpening'),
    ramp(15, 6, abs(X)),
  );

function createAngles(
  { mitralOpeningFraction, mitralRheumaticSeverity, mitralProlapseDeg },
  anteriorWeight,
) {
  const commissureWeight = subtract(1, min(multiply(0.0013, square(X)), 0.5));
  // The leaflets stay about half open in the slow flow between the E and A waves.
  const excursion = multiply('mitralOpening', mix(1.4, 1, 'mitralOpening'));
  const anteriorOpeningRad =
    mitralOpeningFraction < 1
      ? ANTERIOR_OPENING_RAD
      : FREE_ANTERIOR_OPENING_RAD;
  const openingRad = multiply(
    mitralOpeningFraction,
    excursion,
    commissureWeight,
    mix(POSTERIOR_OPENING_RAD, anteriorOpeningRad, anteriorWeight),
  );
  // With the tips tethered, inflow bows the belly of the anterior leaflet.
  const domingRad = multiply(
    DOMING_RAD,
    ramp(0, 0.5, 'mitralOpening'),
    anteriorWeight,
    commissureWeight,
  );
  const prolapseRad =
    mitralProlapseDeg &&
    multiply(
      -MathUtils.degToRad(mitralProlapseDeg),
      createSystolicWeight(subtract(1, anteriorWeight)),
    );
  return {
    tipAngleRad: add(openingRad, prolapseRad),
    bellyAngleRad: add(
      mix(
        createTrailingAngle(openingRad, 'mitralOpening'),
        domingRad,
        mitralRheumaticSeverity,
      ),
      multiply(1.35, prolapseRad),
    ),
  };
}

export function createMitralValve(parameters, { annulusScale, mitralRadiiMm }) {
  const {
    mitralRheumaticSeverity,
    mitralTentingMm,
    mitralProlapseDeg,
    systolicAnteriorMotionMm,
  } = parameters;
  // A prolapsing posterior leaflet is elongated, which moves the line of closure forwards.
  const shiftMm = 0.09 * mitralProlapseDeg;
  const points = COAPTATION_POINTS.map(([x, y]) => [
    x * annulusScale,
    y * annulusScale + shiftMm,
  ]);
  const anteriorWeight = ramp(
    -7.5 * annulusScale,
    -3.5 * annulusScale,
    subtract(Y, shiftMm, multiply(0.022, square(X))),
  );
  const excessTentingMm = Math.max(
    mitralTentingMm - NORMAL_PARAMETERS.mitralTentingMm,
    0,
  );
  const anteriorMotion =
    systolicAnteriorMotionMm && createSystolicWeight(anteriorWeight);
  return {
    ...createAngles(parameters, anteriorWeight),
    radiiMm: mitralRadiiMm,
    coaptationLines: points
      .slice(1)
      .map((point, index) => [points[index], point]),
    // Systolic pressure flattens the leaflets towards the annulus.
    tipDepthMm: mix(
      mitralTentingMm + 3.5,
      mitralTentingMm - 0.5,
      ramp(0, 0.5, 'contraction'),
    ),
    bellyRatio: mix(0.45, -0.1, 'contraction'),
    coaptationLengthMm: add(
      mix(
        FREE_EDGE_LENGTH_MM - excessTentingMm,
        4,
        multiply('contraction', subtract(1, 'mitralOpening')),
      ),
      multiply(systolicAnteriorMotionMm, anteriorMotion),
    ),
    freeEdgeAngleRad: add(
      multiply(ANTERIOR_MOTION_RAD, anteriorMotion),
      multiply(
        -TETHERED_EDGE_RAD * mitralRheumaticSeverity,
        'mitralOpening',
        anteriorWeight,
      ),
    ),
    thicknessMm:
      0.3 + 0.2 * mitralRheumaticSeverity + 0.006 * mitralProlapseDeg,
    // A normal leaflet tapers to its free edge.
    tipThickeningMm: 1.4 * mitralRheumaticSeverity - 0.3,
    echoLevelDb: -16 + 2 * mitralRheumaticSeverity,
  };
}

/** Each papillary muscle holds the edge of both leaflets, so its chordae swing as the valve opens. */
export function createChordae(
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
