import { compileExpression } from './compileExpression';
import { formatLocalPoint, formatScalar, formatVector } from './formatGlsl';

function compileLeaflets(frame, leaflets) {
  const coaptationDistance = leaflets.coaptationLines
    .map(
      ([start, end]) =>
        `getSegmentDistance(p.xy, ${formatVector(start, 2)}, ${formatVector(
          end,
          2,
        )})`,
    )
    .reduce((a, b) => `min(${a}, ${b})`);
  const profile = [
    leaflets.tipDepthMm,
    leaflets.bellyRatio,
    leaflets.commissureRiseMm ?? 0,
    leaflets.coaptationLengthMm,
    leaflets.coaptationGapMm ?? 0,
    leaflets.bellyAngleRad,
    leaflets.tipAngleRad,
    leaflets.freeEdgeAngleRad ?? 0,
    leaflets.tipThickeningMm ?? 0,
  ].map(compileExpression);
  return `p = ${formatLocalPoint(frame)};
  LeafletProfile profile = LeafletProfile(${profile.join(', ')});
  return getLeafletDistance(p, ${formatVector(
    leaflets.radiiMm,
    2,
  )}, ${coaptationDistance}, profile) - ${compileExpression(
    leaflets.thicknessMm,
  )};`;
}

/** Emits `float functionName(vec3 bodyPoint)`, the distance to a valve or to the chordae. */
export const compileThinStructure = (functionName, structure) => `
float ${functionName}(vec3 bodyPoint) {
  vec3 p = invertMotion(convertToHeart(bodyPoint), ${formatScalar(
    structure.radialMotionFraction,
  )});
  ${
    structure.leaflets
      ? compileLeaflets(structure.frame, structure.leaflets)
      : `return ${compileExpression(structure.distance)};`
  }
}`;
