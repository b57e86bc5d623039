// Converts a pose to the axes of its scan plane, in the body frame.
//   rotationDeg  0 points the marker at the head and 90 at the patient's left:
//                clockwise for the operator.
//   tiltDeg      positive swings the beam out of the plane, towards the clock
//                position three hours after the marker.
//   rockDeg      positive swings the beam within the plane, towards the marker.
// An image point (x, y) lies at origin + x * marker + y * beam.
import { MathUtils, Matrix4, Vector3 } from 'three';
import { updateNeutralAxis } from './neutralAxis';

const { degToRad } = MathUtils;

export function createProbeFrame() {
  return {
    origin: new Vector3(),
    marker: new Vector3(),
    elevation: new Vector3(),
    beam: new Vector3(),
    neutralAxis: new Vector3(),
    skinNormal: new Vector3(),
    indentationMm: 0,
    probeToBody: new Matrix4(),
  };
}

/** Writes the frame of `pose` into `frame` and returns it. */
export function updateProbeFrame(frame, pose) {
  const { origin, marker, elevation, beam, neutralAxis } = frame;
  updateNeutralAxis(frame, pose.position);
  origin.copy(pose.position).addScaledVector(neutralAxis, frame.indentationMm);
  marker
    .set(0, 1, 0)
    .projectOnPlane(neutralAxis)
    .normalize()
    .applyAxisAngle(neutralAxis, degToRad(pose.rotationDeg));
  beam.copy(neutralAxis).applyAxisAngle(marker, -degToRad(pose.tiltDeg));
  elevation.crossVectors(beam, marker);
  beam.applyAxisAngle(elevation, degToRad(pose.rockDeg));
  marker.crossVectors(elevation, beam);
  frame.probeToBody.makeBasis(marker, elevation, beam).setPosition(origin);
  return frame;
}

export function getProbeFrame(pose) {
  return updateProbeFrame(createProbeFrame(), pose);
}
