import { formatScalar } from '../compiler/formatGlsl';
import { SECTOR_ANGLE_RAD } from '../sectorGeometry';

/** Scan geometry. A `polar` position is (scan line, range), each from 0 to 1. */
export const SCAN_GLSL = /* glsl */ `
const float SECTOR_ANGLE = ${formatScalar(SECTOR_ANGLE_RAD)};
uniform vec3 uProbeOrigin, uProbeBeam, uProbeMarker;
uniform float uDepth, uIndentation;
// The lines span uBeamSpan about uBeamCenter. A sweep repeats one line, so its span is 0.
uniform float uBeamCenter, uBeamSpan;
// Grid sizes, in (lines, samples).
uniform vec2 uImageSize, uFieldSize, uAttenuationSize;

float getBeamAngle(vec2 polar) { return uBeamCenter + (polar.x - .5) * uBeamSpan; }
vec3 getBeamDirection(vec2 polar) {
  float angle = getBeamAngle(polar);
  return sin(angle) * uProbeMarker + cos(angle) * uProbeBeam;
}
vec3 getBodyPoint(vec2 polar) { return uProbeOrigin + getBeamDirection(polar) * (polar.y * uDepth); }

// Coarse grids have texel centres on the sector's boundary, so interpolation never clamps.
vec2 convertToGridUv(vec2 polar, vec2 size) { return (polar * (size - 1.) + .5) / size; }
vec2 convertFromGridPixel(vec2 pixel, vec2 size) { return (pixel - .5) / (size - 1.); }
`;
