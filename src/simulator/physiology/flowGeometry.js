import { Vector3 } from 'three';
import { getDirection, movePoint } from './streamShapes';

// Outflow runs between the axis of the aortic root (0) and the line from the apex (1).
const OUTFLOW_APICAL_WEIGHT = 0.75;
// A prolapsing posterior leaflet moves the regurgitant orifice anteriorly.
const PROLAPSE_SHIFT_MM_PER_DEG = 0.06;
// Likewise, RV outflow runs between its valve's axis (0) and the line from the parasternal window (1).
const PULMONARY_PARASTERNAL_WEIGHT = 0.45;

const blendDirections = (start, end, weight) =>
  new Vector3().lerpVectors(start, end, weight).normalize();

/** The points and directions that the streams, and an operator's cursor, are laid along. */
export function getFlowGeometry({ landmarks, flowAxes, layout, parameters }) {
  const getValvePoint = (valveName, point) =>
    new Vector3(
      ...layout.convertToBody(layout.getValvePoint(valveName, point)),
    );
  const outflowDirection = blendDirections(
    flowAxes.aortic,
    getDirection(landmarks.lvApexEpicardial, landmarks.aorticCenter),
    OUTFLOW_APICAL_WEIGHT,
  );
  const pulmonaryDirection = blendDirections(
    flowAxes.pulmonary,
    getDirection(landmarks.parasternalWindow, landmarks.pulmonaryCenter),
    PULMONARY_PARASTERNAL_WEIGHT,
  );
  const getOutflowPoint = distanceMm =>
    movePoint(landmarks.aorticCenter, outflowDirection, distanceMm);
  return {
    outflowDirection,
    getOutflowPoint,
    getPulmonaryPoint: distanceMm =>
      movePoint(landmarks.pulmonaryCenter, pulmonaryDirection, distanceMm),
    aorticOrifice: getOutflowPoint(7),
    obstructionOrifice: getOutflowPoint(-16),
    mitralDirection: getDirection(landmarks.mitralCenter, landmarks.lvApex),
    mitralCoaptation: getValvePoint('mitral', [
      2,
      -3.5 * layout.annulusScale +
        PROLAPSE_SHIFT_MM_PER_DEG * parameters.mitralProlapseDeg,
      parameters.mitralTentingMm - 1,
    ]),
    tricuspidDirection: getDirection(
      landmarks.tricuspidCenter,
      landmarks.lvApexEpicardial,
    ),
    tricuspidCoaptation: getValvePoint('tricuspid', [0, 3, 5]),
  };
}
