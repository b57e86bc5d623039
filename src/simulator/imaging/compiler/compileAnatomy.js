// Statements that evaluate the anatomy's tables at `bodyPoint`. They need the
// primitives, the motion and a mutable `vec3 p` in scope.
import { compileTable } from './compileExpression';

/** Leaves `p` at the end-diastolic position in the heart frame. */
export const compileHeartTable = anatomy => `
p = invertMotion(convertToHeart(bodyPoint), 1.);
${compileTable(anatomy.heart)}`;

/** Needs `pericardium`. `chestWallPoint` is the GLSL point at which the chest wall is evaluated. */
export const compileBodyTables = (anatomy, chestWallPoint = 'bodyPoint') => `
p = ${chestWallPoint};
${compileTable(anatomy.chestWall)}
p = bodyPoint;
${compileTable(anatomy.thorax)}
p = bodyPoint + vec3(0., getDiaphragmDescent(), 0.);
${compileTable(anatomy.abdomen)}`;
