// A strip texel is (brightness, lowest ECG level in the column, highest ECG level, 1).
import { formatScalar } from '../../compiler/formatGlsl';
import { COMMON_GLSL } from '../../shaders/commonGlsl';
import {
  FIELD_SAMPLERS_GLSL,
  compileFieldReads,
} from '../../shaders/fieldAccess';
import { PRIMITIVES_GLSL } from '../../shaders/primitivesGlsl';
import { SCAN_GLSL } from '../../shaders/scanGlsl';
import { SIGNAL_ROWS } from '../signalTable';
import { BLOCK_COLUMN_COUNT, STRIP_COLUMN_COUNT } from '../stripSchedule';
import { SIGNAL_GLSL } from './signalGlsl';

/** For the passes that write a sweep's columns into the strip. */
export const STRIP_WRITE_GLSL = /* glsl */ `${SIGNAL_GLSL}
const int STRIP_COLUMN_COUNT = ${STRIP_COLUMN_COUNT};
// Where the sweep's first column is stored.
uniform int uRingStart;
uniform float uSpeckleOrigin;
out vec4 outColor;

const float ECG_MINIMUM = -.3, ECG_MAXIMUM = 1.05;

int getSweepColumn() { return (int(gl_FragCoord.x) - uRingStart + STRIP_COLUMN_COUNT) % STRIP_COLUMN_COUNT; }

// Speckle depends on the time alone, so that it is continuous from one block to the next.
float getSpeckleColumn(int column) { return float(column) + uSpeckleOrigin; }

void writeStripTexel(int column, float brightness) {
  vec2 ecg = vec2(readSignal(column, ${SIGNAL_ROWS.ecgStart}), readSignal(column, ${SIGNAL_ROWS.ecgEnd}));
  ecg = (ecg - ECG_MINIMUM) / (ECG_MAXIMUM - ECG_MINIMUM);
  outColor = vec4(brightness, min(ecg.x, ecg.y), max(ecg.x, ecg.y), 1.);
}
`;

/** One beam is not averaged with its neighbours, so its speckle is coarser and harsher than the sector's. */
export const M_MODE_SHADER = /* glsl */ `
${COMMON_GLSL}${SCAN_GLSL}${PRIMITIVES_GLSL}${FIELD_SAMPLERS_GLSL}${STRIP_WRITE_GLSL}
uniform sampler2D uImage;

const float STREAK_CELL_MM = .8, STREAK_CELL_COLUMNS = 26., STREAK_CONTRAST = .75;
const float GRAIN_CONTRAST = .3, NOISE_FLOOR = .035, BRIGHTNESS = 1.15;

void main() {
  int column = getSweepColumn();
  vec2 polar = vec2(float(column) + .5, gl_FragCoord.y) / uImageSize;
  ${compileFieldReads(['displacementX', 'displacementY', 'displacementZ'])}
  // Streaks follow the tissue, and fade as scatterers leave the beam.
  float restRange = polar.y * uDepth - dot(vec3(displacementX, displacementY, displacementZ), getBeamDirection(polar));
  float streak = sampleNoise(vec3(getSpeckleColumn(column) / STREAK_CELL_COLUMNS, restRange / STREAK_CELL_MM, .5)).x;
  float grain = sampleNoise(vec3(getSpeckleColumn(column), .7 * gl_FragCoord.y, 9.)).y;
  float grey = texelFetch(uImage, ivec2(column, gl_FragCoord.y), 0).r;
  writeStripTexel(column, BRIGHTNESS * grey * (1. + STREAK_CONTRAST * streak + GRAIN_CONTRAST * grain) + NOISE_FLOOR * max(grain + .3, 0.));
}`;

export const STRIP_VERTEX_SHADER = /* glsl */ `
in vec3 position;
// From (0, 0) at the top left of the strip to (1, 1).
out vec2 vStripPoint;

void main() {
  vStripPoint = vec2(.5 + .5 * position.x, .5 - .5 * position.y);
  gl_Position = vec4(position, 1.);
}`;

/** Draws the strip with its ECG, its baseline and its erase bar. */
export const STRIP_FRAGMENT_SHADER = /* glsl */ `
${COMMON_GLSL}
uniform sampler2D uStrip;
// All but uHeight, which is in points, are fractions of the strip. uBaseline and uEraseBar are negative for none.
uniform float uRingOffset, uEraseBar, uBaseline, uHeight;
uniform bool uIsSpectrum;
in vec2 vStripPoint;
out vec4 outColor;

const float ERASE_BAR_WIDTH = ${formatScalar(
  (BLOCK_COLUMN_COUNT + 1) / STRIP_COLUMN_COUNT,
)};
const float ECG_BOTTOM = .995, ECG_HEIGHT = .12;
const vec3 ECG_COLOUR = vec3(.13, .83, .62), BASELINE_COLOUR = vec3(.62, .6, .5);
// The gold tint that scanners use for spectra, which turns white where it is brightest.
const vec3 GOLD = vec3(1., .82, .1), GOLD_HIGHLIGHT = vec3(0., .16, .62);

float getLineCoverage(float offset) { return clamp(1.1 - abs(offset) * uHeight, 0., 1.); }

void main() {
  vec3 texel = textureLod(uStrip, vStripPoint + vec2(uRingOffset, 0.), 0.).rgb;
  vec3 colour = uIsSpectrum ? texel.r * (GOLD + GOLD_HIGHLIGHT * computeSquare(texel.r * texel.r)) : texel.rrr;
  colour = mix(colour, BASELINE_COLOUR, getLineCoverage(vStripPoint.y - uBaseline));
  vec2 ecg = ECG_BOTTOM - ECG_HEIGHT * texel.bg;
  colour = mix(colour, ECG_COLOUR, getLineCoverage(vStripPoint.y - clamp(vStripPoint.y, ecg.x, ecg.y)));
  bool isErased = uEraseBar >= 0. && fract(vStripPoint.x - uEraseBar) < ERASE_BAR_WIDTH;
  outColor = vec4(isErased ? vec3(0.) : colour, 1.);
}`;
