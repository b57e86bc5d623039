// Forms a B-mode image in polar coordinates: x is the scan line and y the range.
import { LinearFilter, NearestFilter, Vector2, Vector3 } from 'three';
import { getAnatomyShaders } from './anatomyShaders';
import { createThinStructurePass } from './createThinStructurePass';
import { BODY_TEXTURES, HEART_TEXTURES } from './fields';
import { createMotionUniforms, writeMotionUniforms } from './motionUniforms';
import { createNoiseTexture } from './noiseTexture';
import { createFullScreenPass, createTarget, createUniforms } from './passes';
import { SECTOR_ANGLE_RAD } from './sectorGeometry';
import { ATTENUATION_SHADER } from './shaders/attenuationShader';
import { ENVELOPE_SHADER } from './shaders/envelopeShader';
import { GAIN_SHADER } from './shaders/gainShader';
import { IMAGE_SHADER } from './shaders/imageShader';
import { SIGNAL_SHADER } from './shaders/signalShader';

const NOISE_UPDATES_PER_SECOND = 60;
const NOISE_SEED_COUNT = 256;

const TARGET_DEFINITIONS = {
  heartFields: {
    grid: 'field',
    filter: LinearFilter,
    count: HEART_TEXTURES.length,
  },
  bodyFields: {
    grid: 'field',
    filter: LinearFilter,
    count: BODY_TEXTURES.length,
  },
  attenuation: { grid: 'attenuation', filter: LinearFilter },
  gain: { grid: 'field', filter: LinearFilter },
  thinStructures: { grid: 'image', filter: NearestFilter },
  signal: { grid: 'image', filter: NearestFilter },
  envelope: { grid: 'image', filter: NearestFilter },
  image: { grid: 'image', filter: LinearFilter },
};

const createTargets = () =>
  Object.fromEntries(
    Object.entries(TARGET_DEFINITIONS).map(([name, { filter, count }]) => [
      name,
      createTarget(1, 1, filter, count),
    ]),
  );

const createPipelineUniforms = targets => ({
  ...createMotionUniforms(),
  ...createUniforms({
    uProbeOrigin: new Vector3(),
    uProbeBeam: new Vector3(),
    uProbeMarker: new Vector3(),
    uIndentation: 0,
    uDepth: 1,
    uBeamCenter: 0,
    uBeamSpan: SECTOR_ANGLE_RAD,
    uGain: 0,
    uNoiseSeed: 0,
    uImageSize: new Vector2(),
    uFieldSize: new Vector2(),
    uAttenuationSize: new Vector2(),
    uNoise: createNoiseTexture(),
    uHeartFields: targets.heartFields.textures,
    uBodyFields: targets.bodyFields.textures,
    uAttenuation: targets.attenuation.texture,
    uGainMap: targets.gain.texture,
    uThinStructures: targets.thinStructures.texture,
    uSignal: targets.signal.texture,
    uEnvelope: targets.envelope.texture,
    uImage: targets.image.texture,
  }),
});

function createPasses(renderer, anatomy, uniforms, targets) {
  const shaders = getAnatomyShaders(anatomy);
  const createPass = (fragmentShader, target) =>
    createFullScreenPass(renderer, { fragmentShader, uniforms, target });
  return [
    createPass(shaders.heartFields, targets.heartFields),
    createPass(shaders.bodyFields, targets.bodyFields),
    createPass(ATTENUATION_SHADER, targets.attenuation),
    createPass(GAIN_SHADER, targets.gain),
    createThinStructurePass(renderer, {
      programs: shaders.thinStructures,
      uniforms,
      target: targets.thinStructures,
    }),
    createPass(SIGNAL_SHADER, targets.signal),
    createPass(ENVELOPE_SHADER, targets.envelope),
    createPass(IMAGE_SHADER, targets.image),
  ];
}

function writeFrameUniforms(
  uniforms,
  { probeFrame, motion, timeSeconds, depthMm, gainDb = 0, sweep },
) {
  uniforms.uProbeOrigin.value.copy(probeFrame.origin);
  uniforms.uProbeBeam.value.copy(probeFrame.beam);
  uniforms.uProbeMarker.value.copy(probeFrame.marker);
  uniforms.uIndentation.value = probeFrame.indentationMm;
  uniforms.uDepth.value = depthMm;
  uniforms.uGain.value = gainDb;
  uniforms.uNoiseSeed.value =
    Math.round(timeSeconds * NOISE_UPDATES_PER_SECOND) % NOISE_SEED_COUNT;
  uniforms.uIsSweep.value = Boolean(sweep);
  uniforms.uSweepStates.value = sweep ? sweep.motionTexture : null;
  uniforms.uBeamCenter.value = sweep ? sweep.beamAngleRad : 0;
  uniforms.uBeamSpan.value = sweep ? 0 : SECTOR_ANGLE_RAD;
  if (!sweep) {
    writeMotionUniforms(uniforms, motion);
  }
}

/** Pipelines of one anatomy share their programs, whatever their `gridSizes`. */
export function createBModePipeline(renderer, { anatomy, gridSizes }) {
  const context = renderer.getContext();
  // Dithering is on by default, and may perturb the encoded values.
  context.disable(context.DITHER);
  const targets = createTargets();
  const uniforms = createPipelineUniforms(targets);
  const passes = createPasses(renderer, anatomy, uniforms, targets);

  function setGridSizes(sizes) {
    for (const [name, { grid }] of Object.entries(TARGET_DEFINITIONS)) {
      targets[name].setSize(...sizes[grid]);
    }
    uniforms.uImageSize.value.fromArray(sizes.image);
    uniforms.uFieldSize.value.fromArray(sizes.field);
    uniforms.uAttenuationSize.value.fromArray(sizes.attenuation);
  }
  setGridSizes(gridSizes);

  return {
    uniforms,
    targets,
    passes,
    setGridSizes,
    /**
     * Renders to `targets.image`. With `frame.sweep` = { beamAngleRad, motionTexture },
     * every column is that one beam, at the motion state in the texture's column.
     */
    render(frame) {
      writeFrameUniforms(uniforms, frame);
      for (let index = 0; index < passes.length; index++) {
        passes[index].render();
      }
      renderer.setRenderTarget(null);
    },
    dispose() {
      for (const resource of [
        ...passes,
        ...Object.values(targets),
        uniforms.uNoise.value,
      ]) {
        resource.dispose();
      }
    },
  };
}
