import { DoubleSide, MathUtils, PlaneGeometry, Vector3 } from 'three';
import { getHintArrowDirection } from '../probe/hintArrow';
import { createShaderMesh, OVERLAY } from './createShaderMesh';
import {
  CONTACT_RING_SHADERS,
  HINT_ARROW_SHADERS,
  MARKER_POINTER_SHADERS,
  PROBE_SHADERS,
  RING_RADIUS_MM,
} from './shaders/probeShaders';

const RING_PLANE_SIZE_MM = 60;
const POINTER_PLANE_SIZE_MM = 32;
const ARROW_PLANE_SIZE_MM = 120;
/** A slide arrow starts outside the contact ring; a tilt or rock arrow, beside the tail. */
const SLIDE_ARROW_OFFSET_MM = 33;
const TAIL_ARROW_OFFSET_MM = 12;
const TAIL_HEIGHT_MM = 76;
const END_ON_OPACITY = 0.42;
const END_ON_COSINE_RANGE = [0.7, 0.92];
const ARROW_TRAVEL_MM = 7;
const ARROW_PERIOD_SECONDS = 1.2;

const xAxis = new Vector3();
const yAxis = new Vector3();
const zAxis = new Vector3();
const origin = new Vector3();

/** Points the mesh's +x along `xDirection`, and its +z as near to `zDirection` as that allows. */
function orientMesh(mesh, position, xDirection, zDirection) {
  xAxis.copy(xDirection).normalize();
  yAxis.crossVectors(zDirection, xAxis).normalize();
  zAxis.crossVectors(xAxis, yAxis);
  mesh.matrixWorld.makeBasis(xAxis, yAxis, zAxis);
  mesh.matrixWorld.setPosition(position.x, position.y, position.z);
}

/** Seen along its axis, the probe would hide the heart. */
function getInsideOpacity(probeFrame, camera) {
  const axialCosine = zAxis
    .subVectors(probeFrame.origin, camera.position)
    .normalize()
    .dot(probeFrame.beam);
  return MathUtils.lerp(
    1,
    END_ON_OPACITY,
    MathUtils.smoothstep(axialCosine, ...END_ON_COSINE_RANGE),
  );
}

const createDecal = (sizeMm, shaders, uniforms = {}) =>
  createShaderMesh(new PlaneGeometry(sizeMm, sizeMm), shaders, {
    ...OVERLAY,
    side: DoubleSide,
    uniforms,
  });

/** The probe, the ring around its point of contact, and the arrow of the current hint. */
export function createProbeModel(models) {
  const arrowUniforms = {
    uIsCurved: { value: false },
    uAdvanceMm: { value: 0 },
  };
  const probeUniforms = { uOpacity: { value: 1 } };
  const ring = createDecal(RING_PLANE_SIZE_MM, CONTACT_RING_SHADERS);
  const pointer = createDecal(POINTER_PLANE_SIZE_MM, MARKER_POINTER_SHADERS);
  const arrow = createDecal(
    ARROW_PLANE_SIZE_MM,
    HINT_ARROW_SHADERS,
    arrowUniforms,
  );
  // Its triangles run from the lens to the cable, which is nearer to the camera, so it needs no depth test.
  const probe = createShaderMesh(models.probe, PROBE_SHADERS, {
    ...OVERLAY,
    uniforms: probeUniforms,
  });
  const direction = new Vector3();
  const normal = new Vector3();

  function updateArrow({ hint, pose }, probeFrame, camera) {
    const { action, sign } = hint;
    arrowUniforms.uIsCurved.value = action === 'rotate';
    if (action === 'rotate') {
      normal.copy(probeFrame.neutralAxis).multiplyScalar(sign);
      direction.copy(probeFrame.marker).projectOnPlane(normal);
      orientMesh(arrow, pose.position, direction, normal);
      return;
    }
    getHintArrowDirection(hint, probeFrame, direction);
    origin.copy(pose.position);
    if (action === 'slide') {
      origin.addScaledVector(direction, SLIDE_ARROW_OFFSET_MM);
    } else {
      origin.addScaledVector(probeFrame.beam, -TAIL_HEIGHT_MM);
      origin.addScaledVector(direction, TAIL_ARROW_OFFSET_MM);
    }
    orientMesh(
      arrow,
      origin,
      direction,
      normal.subVectors(camera.position, origin),
    );
  }

  function updateProbe(state, probeFrame, camera, timeSeconds) {
    const { position } = state.pose;
    // The skin is not deformed, so the probe is pressed in only when the fan shows.
    orientMesh(
      probe,
      state.isSeeInside ? probeFrame.origin : position,
      probeFrame.marker,
      normal.copy(probeFrame.beam).negate(),
    );
    direction.copy(probeFrame.marker).projectOnPlane(probeFrame.skinNormal);
    orientMesh(ring, position, direction, probeFrame.skinNormal);
    origin.copy(direction).setLength(RING_RADIUS_MM).add(position);
    orientMesh(pointer, origin, direction, probeFrame.skinNormal);
    probeUniforms.uOpacity.value = state.isSeeInside
      ? getInsideOpacity(probeFrame, camera)
      : 1;
    // In See inside the fan's coloured edge shows the marker's side.
    ring.visible = !state.isSeeInside;
    pointer.visible = !state.isSeeInside;

    arrow.visible = Boolean(state.hint) && state.hint.action !== 'hold';
    if (arrow.visible) {
      updateArrow(state, probeFrame, camera);
      const cycle = (2 * Math.PI * timeSeconds) / ARROW_PERIOD_SECONDS;
      arrowUniforms.uAdvanceMm.value = state.isReducedMotion
        ? 0
        : (ARROW_TRAVEL_MM * (1 - Math.cos(cycle))) / 2;
    }
  }

  return { meshes: [ring, probe, pointer, arrow], updateProbe };
}
