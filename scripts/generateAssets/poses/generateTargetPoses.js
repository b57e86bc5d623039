import { getCaseAnatomy } from '../../../src/simulator/anatomy/caseAnatomy';
import { CASE_PARAMETERS } from '../../../src/simulator/anatomy/caseParameters';
import { writeSourceFile } from '../writeSourceFile';
import { solvePose } from './solvePose';
import { getViewPlanes } from './viewPlanes';

const OUTPUT_PATH = 'src/content/views/targetPoses.json';

const roundToTenth = value => Number(value.toFixed(1));

function solveCase(caseId) {
  const anatomy = getCaseAnatomy(caseId);
  const entries = Object.entries(getViewPlanes(anatomy)).map(
    ([viewId, plane]) => {
      const { position, rotationDeg, tiltDeg } = solvePose(plane);
      return [
        viewId,
        {
          x: roundToTenth(position.x),
          y: roundToTenth(position.y),
          rotationDeg,
          tiltDeg,
          depthMm: plane.depthMm,
        },
      ];
    },
  );
  return Object.fromEntries(entries);
}

/** Solves every view's target pose for every case. */
export function generateTargetPoses() {
  const entries = Object.keys(CASE_PARAMETERS).map(caseId => [
    caseId,
    solveCase(caseId),
  ]);
  writeSourceFile(OUTPUT_PATH, JSON.stringify(Object.fromEntries(entries)));
}
