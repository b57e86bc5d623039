import { NearestFilter, Vector2 } from 'three';
import { createFullScreenPass, createTarget, createUniforms } from '../passes';
import { getSampledRange, getVelocityRange } from './modeSettings';
import {
  SPECTRUM_SHADER,
  createLineSampleShader,
} from './shaders/spectralShaders';

const MAX_SAMPLE_COUNT = 44;

// Lengths are in mm. The wall filter is a fraction of the scale; the fill is the power, and the band
// the relative width, of a laminar flow's spectrum below its peak.
const UNIFORMS_BY_MODE = {
  pw: {
    uIsPulsed: true,
    uSampleCount: 4,
    uBeamRadius: 1.8,
    uIsTissueMode: false,
    uClickPower: 0.5,
    uLaminarFill: 0.02,
    uBandFraction: 0.14,
  },
  cw: {
    uIsPulsed: false,
    uSampleCount: MAX_SAMPLE_COUNT,
    uBeamRadius: 4.6,
    uIsTissueMode: false,
    uClickPower: 0.8,
    uLaminarFill: 0.55,
    uBandFraction: 0.14,
  },
  tdi: {
    uIsPulsed: true,
    uSampleCount: 4,
    uBeamRadius: 1.8,
    uIsTissueMode: true,
    uClickPower: 0,
    uLaminarFill: 0.03,
    uBandFraction: 0.16,
  },
};
const WALL_FILTER_FRACTIONS = { pw: 0.085, cw: 0.045, tdi: 0 };

/** Turns a sweep of `columnCount` columns into PW, CW or tissue Doppler columns of `target`. */
export function createSpectrumPass(
  renderer,
  { caseFlow, columnCount, sweepUniforms, target },
) {
  const samples = createTarget(columnCount, MAX_SAMPLE_COUNT, NearestFilter);
  const uniforms = {
    ...sweepUniforms,
    ...createUniforms({
      ...UNIFORMS_BY_MODE.pw,
      uLineSamples: samples.texture,
      uSampledRange: new Vector2(),
      uVelocityRange: new Vector2(),
      uWallFilter: 0,
    }),
  };
  const samplePass = createFullScreenPass(renderer, {
    fragmentShader: createLineSampleShader(caseFlow),
    uniforms,
    target: samples,
  });
  const spectrumPass = createFullScreenPass(renderer, {
    fragmentShader: SPECTRUM_SHADER,
    uniforms,
    target,
  });

  function render(state) {
    const { mode } = state;
    const { startMm, endMm } = getSampledRange(state);
    const { minMps, maxMps } = getVelocityRange(state);
    for (const [name, value] of Object.entries(UNIFORMS_BY_MODE[mode])) {
      uniforms[name].value = value;
    }
    uniforms.uSampledRange.value.set(startMm, endMm);
    uniforms.uVelocityRange.value.set(minMps, maxMps);
    uniforms.uWallFilter.value =
      WALL_FILTER_FRACTIONS[mode] * state.scalesMps[mode];

    samples.viewport.height = uniforms.uSampleCount.value;
    samplePass.render();
    spectrumPass.render();
  }

  return {
    render,
    dispose() {
      for (const resource of [samplePass, spectrumPass, samples]) {
        resource.dispose();
      }
    },
  };
}
