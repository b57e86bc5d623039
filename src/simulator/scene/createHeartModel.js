import { BufferGeometry, CircleGeometry, DoubleSide, Vector4 } from 'three';
import { SECTOR_ANGLE_RAD } from '../imaging/sectorGeometry';
import { createShaderMesh, OVERLAY } from './createShaderMesh';
import {
  getDiastolicAttributeName,
  getMeshedCaseId,
  getSystolicAttributeName,
} from './heartAttributes';
import {
  CUT_HEART_SHADERS,
  FAN_SHADERS,
  REMOVED_HEART_SHADERS,
} from './shaders/heartShaders';

const FAN_SEGMENT_COUNT = 8;
/** The fan's outline is drawn by its shader, inside a slightly larger polygon. */
const FAN_POLYGON_SCALE = 1.03;

/** `partName` is heartSurface or heartCavities. */
export function createCaseGeometry(models, partName, caseId) {
  const { index, attributes } =
    models[`${partName}-${getMeshedCaseId(caseId)}`];
  const geometry = new BufferGeometry().setIndex(index);
  geometry.attributes = {
    position: attributes.position,
    _shading: attributes._shading,
    _color: attributes._color,
    _grooves: attributes._grooves,
    diastolicOffset: attributes[`_${getDiastolicAttributeName(caseId)}`],
    systolicOffset: attributes[`_${getSystolicAttributeName(caseId)}`],
  };
  return geometry;
}

function createFanGeometry() {
  const angleRad = FAN_POLYGON_SCALE * SECTOR_ANGLE_RAD;
  return new CircleGeometry(
    FAN_POLYGON_SCALE,
    FAN_SEGMENT_COUNT,
    (Math.PI - angleRad) / 2,
    angleRad,
  );
}

/** The beating heart of See inside, cut by the scan plane, and the fan that shows `imageTexture` on the cut. */
export function createHeartModel(models, { caseId, imageTexture }) {
  const uniforms = {
    uCutPlane: { value: new Vector4() },
    uContraction: { value: 0 },
    uDepthMm: { value: 0 },
    uImage: { value: imageTexture },
  };
  const surface = createCaseGeometry(models, 'heartSurface', caseId);
  const cavities = createCaseGeometry(models, 'heartCavities', caseId);
  const solid = { uniforms, side: DoubleSide };
  const overlay = { ...OVERLAY, uniforms };
  const fan = createShaderMesh(createFanGeometry(), FAN_SHADERS, {
    ...overlay,
    side: DoubleSide,
  });

  function updateHeart({ probeFrame, motion, depthMm }, camera) {
    const { elevation, origin, probeToBody } = probeFrame;
    const planeOffsetMm = elevation.dot(origin);
    const cameraSide = elevation.dot(camera.position) < planeOffsetMm ? -1 : 1;
    uniforms.uCutPlane.value
      .set(elevation.x, elevation.y, elevation.z, -planeOffsetMm)
      .multiplyScalar(cameraSide);
    uniforms.uContraction.value = motion.contraction;
    uniforms.uDepthMm.value = depthMm;
    fan.matrixWorld.copy(probeToBody);
  }

  return {
    solidMeshes: [
      createShaderMesh(cavities, CUT_HEART_SHADERS, solid),
      createShaderMesh(surface, CUT_HEART_SHADERS, solid),
    ],
    overlayMeshes: [
      fan,
      createShaderMesh(surface, REMOVED_HEART_SHADERS, overlay),
    ],
    updateHeart,
  };
}
