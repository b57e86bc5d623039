import { formatScalar } from '../compiler/formatGlsl';
import { MINIMUM_RANGE_MM } from '../sectorGeometry';
import { COMMON_GLSL } from './commonGlsl';
import { SCAN_GLSL } from './scanGlsl';

/** Scan conversion on a triangle fan: there is no fragment outside the sector, and no atan. */
export const SECTOR_VERTEX_SHADER = /* glsl */ `
${COMMON_GLSL}${SCAN_GLSL}
// Clip-space position of the apex, and clip-space units per mm.
uniform vec2 uSectorApex, uSectorScale;
in vec3 position;
// x is the offset from the central line multiplied by the range y, which makes it affine on screen.
out vec2 vFanPoint;

void main() {
  float angle = .5 * position.x * SECTOR_ANGLE, range = .5 + .5 * position.y;
  vFanPoint = vec2(.5 * position.x * range, range);
  gl_Position = vec4(uSectorApex + uSectorScale * range * uDepth * vec2(sin(angle), cos(angle)), 0., 1.);
}`;

export const SECTOR_FRAGMENT_SHADER = /* glsl */ `
${COMMON_GLSL}${SCAN_GLSL}
uniform sampler2D uImage;
in vec2 vFanPoint;
out vec4 outColor;

const float EDGE_SHARPNESS = 250.;

void main() {
  float range = vFanPoint.y;
  float margin = min((.5 * range - abs(vFanPoint.x)) * SECTOR_ANGLE, min(1. - range, range - ${formatScalar(
    MINIMUM_RANGE_MM,
  )} / uDepth));
  float grey = textureLod(uImage, vec2(vFanPoint.x / max(range, 1e-4) + .5, range), 0.).r;
  outColor = vec4(vec3(grey * clamp(margin * EDGE_SHARPNESS, 0., 1.)), 1.);
}`;
