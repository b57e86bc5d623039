// Body frame, mm. The ribs are one periodic shell around the trunk cavity.
import {
  X,
  Y,
  Z,
  abs,
  add,
  divide,
  fract,
  hypot,
  max,
  min,
  mix,
  multiply,
  negate,
  ramp,
  square,
  subtract,
} from './expressions';
import { createEllipsoid, createReference, createTube } from './shapes';

const RIB_CENTER_OFFSET_MM = 6;
const RIB_HALF_THICKNESS_MM = 3.2;
const THIRD_INTERCOSTAL_SPACE_Y_MM = 56;
const STERNUM_HALF_WIDTH_MM = 12;
const STERNUM_TOP_Y_MM = 128;
const XIPHOID_TIP_Y_MM = -6;

const lateralDistance = abs(X);
const ribReach = min(lateralDistance, 105);
const shellDistance = subtract('trunkCavity', RIB_CENTER_OFFSET_MM);

// Ribs fan out from the sternum, then rise towards the axilla and the spine.
const ribRise = subtract(
  multiply(0.0046, square(subtract(ribReach, 40))),
  multiply(0.3, min(add(Z, 60), 0)),
);
const ribPhase = fract(
  divide(subtract(Y, THIRD_INTERCOSTAL_SPACE_Y_MM, ribRise), 'ribSpacing'),
);
const ribFlattening = mix(0.66, 0.48, ramp(40, 100, lateralDistance));
const costalMargin = multiply(
  -0.65,
  add(Y, min(subtract(multiply(1.15, lateralDistance), 4), 120)),
);

export const CHEST_WALL = {
  trunkCavity: {
    blend: 30,
    parts: [
      createEllipsoid([42, -15, -114], [90, 180, 96]),
      createEllipsoid([-42, -15, -114], [90, 180, 96]),
      createEllipsoid([0, -200, -110], [118, 170, 86]),
    ],
  },
  torso: {
    blend: 26,
    parts: [
      createReference('trunkCavity', 14),
      createEllipsoid([0, 100, -132], [175, 88, 86]),
      createTube([0, 160, -130, 54], [0, 290, -110, 52]),
    ],
  },
  ribSpacing: add(20.8, multiply(0.22, ribReach)),
  ribs: max(
    subtract(
      hypot(
        multiply(subtract(ribPhase, 0.5), 'ribSpacing', ribFlattening),
        shellDistance,
      ),
      RIB_HALF_THICKNESS_MM,
    ),
    costalMargin,
    subtract(Y, STERNUM_TOP_Y_MM),
  ),
  sternum: max(
    subtract(lateralDistance, STERNUM_HALF_WIDTH_MM),
    subtract(abs(shellDistance), 4.5),
    subtract(XIPHOID_TIP_Y_MM, Y),
    subtract(Y, STERNUM_TOP_Y_MM),
    negate(add(Z, 100)),
  ),
  ribCage: min('ribs', 'sternum'),
  /** Negative where the ribs are cartilage: at the front, medial to the costochondral junctions. */
  cartilageZone: max(
    negate(add(Z, 61)),
    subtract(STERNUM_HALF_WIDTH_MM + 1, lateralDistance),
    add(lateralDistance, multiply(0.45, Y), -79),
  ),
};
