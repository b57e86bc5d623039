// Structures that are too thin for the field grid, and are evaluated per sample.
//
// A valve's expressions are in its own frame: the annulus is the plane z = 0 and
// blood flows along +z. Each leaflet runs from the annulus to the nearest of the
// `coaptationLines`. Its belly and its tip turn about the hinge by separate
// angles, so it bends as it moves.
import { MathUtils } from 'three';
import { add, createNoise, mix, multiply } from './expressions';
import {
  createChordae,
  createMitralValve,
  createTrailingAngle,
} from './mitralValve';

/** Three lines that meet at `center`, the first at `startDeg`. */
function createRadialLines(center, lengthMm, startDeg) {
  return [0, 120, 240].map(offsetDeg => {
    const angleRad = MathUtils.degToRad(startDeg + offsetDeg);
    return [
      center,
      [
        center[0] + lengthMm * Math.cos(angleRad),
        center[1] + lengthMm * Math.sin(angleRad),
      ],
    ];
  });
}

function createTricuspidValve({ tricuspidRadiiMm }) {
  const tipAngleRad = multiply(MathUtils.degToRad(43), 'tricuspidOpening');
  return {
    radiiMm: tricuspidRadiiMm,
    coaptationLines: createRadialLines([0, 3], 10, 270 + 55),
    tipDepthMm: mix(7, 4.5, 'contraction'),
    bellyRatio: mix(0.45, -0.1, 'contraction'),
    coaptationLengthMm: 2,
    tipAngleRad,
    bellyAngleRad: createTrailingAngle(tipAngleRad, 'tricuspidOpening'),
    thicknessMm: 0.2,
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
  const tipAngleRad = multiply(
    openingFraction * MathUtils.degToRad(53),
    opening,
  );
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
      ? multiply(
          calcification,
          add(0.85, multiply(1.2, createNoise([3, 3, 3]))),
        )
      : 0.05 + 0.2 * coaptationGapMm,
    tipThickeningMm: 0.4 * calcification,
    echoLevelDb: -19 + 8.5 * calcification,
  };
}

/** `bounds` is an end-diastolic sphere [x, y, z, radius] that holds the structure at every opening. */
export function createThinStructures(parameters, layout) {
  const createValveStructure = (
    valveName,
    leaflets,
    centerDepthMm,
    marginMm,
  ) => ({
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
    mitralValve: createValveStructure(
      'mitral',
      createMitralValve(parameters, layout),
      11,
      10,
    ),
    tricuspidValve: createValveStructure(
      'tricuspid',
      createTricuspidValve(layout),
      9,
      7,
    ),
    aorticValve: createValveStructure('aortic', aorticCusps, 8, 7),
    pulmonaryValve: createValveStructure(
      'pulmonary',
      createSemilunarValve({ opening: 'pulmonaryOpening', radiusMm: 12 }),
      8,
      7,
    ),
  };
}
