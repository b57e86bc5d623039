import { Camera, Group, WebGLRenderer } from 'three';

// An opaque canvas is cheaper to composite, and three.js never asks for one.
// Multisampling would smooth little, at a cost for every pixel of the lab.
const CONTEXT_ATTRIBUTES = { alpha: false, antialias: false };
const EMPTY_SCENE = new Group();
const CAMERA = new Camera();
const functionsByRenderer = new WeakMap();

export function throwShaderError(
  context,
  program,
  vertexShader,
  fragmentShader,
) {
  const logs = [
    context.getProgramInfoLog(program),
    context.getShaderInfoLog(vertexShader),
    context.getShaderInfoLog(fragmentShader),
  ];
  throw new Error(`Shader program failed to link: ${logs.join('\n')}`);
}

/** The Canvas's `gl` factory. It throws if no WebGL 2 context is available. */
export function createRenderer({ canvas }) {
  const context = canvas.getContext('webgl2', CONTEXT_ATTRIBUTES);
  const renderer = new WebGLRenderer({ canvas, context });
  renderer.debug.onShaderError = throwShaderError;
  functionsByRenderer.set(renderer, { render: renderer.render });
  return renderer;
}

/**
 * On a phone, fiber wraps `renderer.render` so that every call presents, and a
 * lab frame makes about ten calls. This restores three's own `render`, and
 * returns a function that presents by rendering nothing through the wrapper.
 */
export function detachPresent(renderer) {
  const functions = functionsByRenderer.get(renderer);
  functions.renderAndPresent ??= renderer.render.bind(renderer);
  renderer.render = functions.render;
  return () => functions.renderAndPresent(EMPTY_SCENE, CAMERA);
}
