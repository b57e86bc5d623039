import { Vector3 } from 'three';
import { CASE_PARAMETERS } from '../../../src/simulator/anatomy/caseParameters';
import {
  getDiastolicAttributeName,
  getMeshedCaseId,
  getSystolicAttributeName,
  HEART_OFFSET_RANGE_MM,
} from '../../../src/simulator/scene/heartAttributes';
import { sampleDistance, sampleVisibility } from './distanceGrid';
import { extractSurface, mergeMeshes } from './extractSurface';
import { fitSurface } from './fitSurface';
import { HEART_SHAPE } from './heartShape';
import { paintHeartSurface, SURFACE_PARTS } from './paintHeartSurface';

const BOUNDS = { minimum: [-68, -230, -192], maximum: [128, 174, -6] };
const SPACINGS_MM = { meshing: 1.5, fitting: 2.5, displacement: 8 };
const TRIANGLE_COUNTS = {
  heartSurface: 6400,
  leftCavities: 3200,
  rightCavities: 2400,
};
const NORMAL_WEIGHT = 0.02;
const OCCLUSION_OFFSETS_MM = [3, 6, 11];
const CAVITY_COLORS = {
  leftCavities: [0.78, 0.13, 0.15],
  rightCavities: [0.17, 0.33, 0.8],
};
const END_SYSTOLE = { contraction: 1, atrialFilling: 1 };

const DISPLACEMENT_EXPRESSIONS = ['x', 'y', 'z'].map(
  axis => `(getMovedPoint(bodyPoint) - bodyPoint).${axis}`,
);
const SURFACE_NAMES = Object.keys(TRIANGLE_COUNTS);

/** Samples each of `expressions` with one shader program. */
async function sampleGrids(harness, expressions, options) {
  const grids = [];
  for (const expression of expressions) {
    grids.push(
      await harness.sampleGrid({
        ...BOUNDS,
        table: HEART_SHAPE,
        sharedExpressions: expressions,
        expression,
        ...options,
      }),
    );
  }
  return grids;
}

/** A cavity is seen from within, so its triangles and normals are reversed. */
function createMesh(name, surface, grid, partGrids) {
  const isCavity = name in CAVITY_COLORS;
  const openSpace = isCavity
    ? { ...grid, values: grid.values.map(value => -value) }
    : grid;
  const shading = surface.points.map((point, index) => {
    const normal = surface.normals[index]
      .clone()
      .multiplyScalar(isCavity ? -1 : 1);
    return [
      ...normal,
      sampleVisibility(openSpace, point, normal, OCCLUSION_OFFSETS_MM),
    ];
  });
  const getPartDistances = point =>
    Object.fromEntries(
      Object.keys(SURFACE_PARTS).map((partName, index) => [
        partName,
        sampleDistance(partGrids[index], point),
      ]),
    );
  const paints = surface.points.map(point =>
    isCavity
      ? { color: [...CAVITY_COLORS[name], 1], grooves: [0, 0, 0, 0] }
      : paintHeartSurface(getPartDistances(point)),
  );
  return {
    points: surface.points,
    indices: isCavity ? [...surface.indices].reverse() : surface.indices,
    attributes: {
      shading,
      color: paints.map(({ color }) => color),
      grooves: paints.map(({ grooves }) => grooves),
    },
  };
}

const encodeOffsets = (startPoints, endPoints) =>
  endPoints.map((point, index) => [
    ...point
      .clone()
      .sub(startPoints[index])
      .divideScalar(HEART_OFFSET_RANGE_MM),
    0,
  ]);

/** Returns, for each surface, the attributes that give it the case's shape and motion. */
async function createCaseAttributes(harness, caseId, surfaces) {
  const options = { caseId, spacingMm: SPACINGS_MM.fitting };
  const diastolicGrids = await sampleGrids(harness, SURFACE_NAMES, options);
  const systolicGrids = await sampleGrids(harness, SURFACE_NAMES, {
    ...options,
    motion: END_SYSTOLE,
  });
  const displacementGrids = await sampleGrids(
    harness,
    DISPLACEMENT_EXPRESSIONS,
    {
      caseId,
      spacingMm: SPACINGS_MM.displacement,
      motion: END_SYSTOLE,
    },
  );
  // The deformation carries the heart only: the vessels around it stay still.
  const [couplingGrid] = await sampleGrids(
    harness,
    ['computeRamp(8., 0., epicardium)'],
    options,
  );
  const movePoint = point =>
    new Vector3(...displacementGrids.map(grid => sampleDistance(grid, point)))
      .multiplyScalar(sampleDistance(couplingGrid, point))
      .add(point);

  return surfaces.map((surface, index) => {
    const diastolicPoints = fitSurface(
      surface,
      surface.points,
      diastolicGrids[index],
    );
    const systolicPoints = fitSurface(
      surface,
      diastolicPoints.map(movePoint),
      systolicGrids[index],
    );
    return {
      [getDiastolicAttributeName(caseId)]: encodeOffsets(
        surface.points,
        diastolicPoints,
      ),
      [getSystolicAttributeName(caseId)]: encodeOffsets(
        diastolicPoints,
        systolicPoints,
      ),
    };
  });
}

/** Meshes the heart of `meshedCaseId`, and fits the result to each of `caseIds` at both ends of the cycle. */
async function createFittedMeshes(harness, meshedCaseId, caseIds) {
  const grids = await sampleGrids(harness, SURFACE_NAMES, {
    caseId: meshedCaseId,
    spacingMm: SPACINGS_MM.meshing,
  });
  const partGrids = await sampleGrids(
    harness,
    Object.values(SURFACE_PARTS).map(({ expression }) => expression),
    { caseId: meshedCaseId, spacingMm: SPACINGS_MM.fitting },
  );
  const surfaces = await Promise.all(
    SURFACE_NAMES.map((name, index) =>
      extractSurface(grids[index], {
        triangleCount: TRIANGLE_COUNTS[name],
        normalWeight: NORMAL_WEIGHT,
      }),
    ),
  );
  const meshes = SURFACE_NAMES.map((name, index) =>
    createMesh(name, surfaces[index], grids[index], partGrids),
  );
  for (const caseId of caseIds) {
    const caseAttributes = await createCaseAttributes(
      harness,
      caseId,
      surfaces,
    );
    meshes.forEach((mesh, index) =>
      Object.assign(mesh.attributes, caseAttributes[index]),
    );
  }
  const [surface, leftCavities, rightCavities] = meshes;
  return {
    [`heartSurface-${meshedCaseId}`]: surface,
    [`heartCavities-${meshedCaseId}`]: mergeMeshes(leftCavities, rightCavities),
  };
}

export async function createHeartMeshes(harness) {
  const caseIds = Object.keys(CASE_PARAMETERS);
  const meshes = {};
  for (const meshedCaseId of new Set(caseIds.map(getMeshedCaseId))) {
    const fittedCaseIds = caseIds.filter(
      caseId => getMeshedCaseId(caseId) === meshedCaseId,
    );
    Object.assign(
      meshes,
      await createFittedMeshes(harness, meshedCaseId, fittedCaseIds),
    );
  }
  return meshes;
}
