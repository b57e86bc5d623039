// Records what a page asks of WebGL, for comparison with what expo-gl provides.

/** Runs in the page, before any context exists. */
export function installGlTrace() {
  const trace = {
    callCounts: {},
    programs: [],
    maxima: {},
    unsupportedArguments: [],
    liveObjects: new Map(),
  };
  const original = {};
  const prototype = WebGL2RenderingContext.prototype;
  const recordMaximum = (name, ...values) => {
    trace.maxima[name] = Math.max(trace.maxima[name] ?? 0, ...values);
  };

  function describeProgram(context, program) {
    const callOriginal = (name, ...values) =>
      original[name].call(context, ...values);
    const shaders = callOriginal('getAttachedShaders', program);
    const uniformCount = callOriginal(
      'getProgramParameter',
      program,
      context.ACTIVE_UNIFORMS,
    );
    const typeNames = Object.keys(prototype).filter(name =>
      /^(FLOAT|INT|BOOL|SAMPLER)(_|$)/.test(name),
    );
    return {
      isLinked: callOriginal(
        'getProgramParameter',
        program,
        context.LINK_STATUS,
      ),
      sources: shaders.map(shader => callOriginal('getShaderSource', shader)),
      attributeCount: callOriginal(
        'getProgramParameter',
        program,
        context.ACTIVE_ATTRIBUTES,
      ),
      uniforms: Array.from({ length: uniformCount }, (_, index) => {
        const { size, type } = callOriginal('getActiveUniform', program, index);
        return {
          size,
          typeName: typeNames.find(name => context[name] === type),
        };
      }),
    };
  }

  // The calls that expo-gl implements for some arguments only.
  const isUnsupported = {
    bufferSubData: (context, values) => values.length > 3,
    getParameter: (context, [parameter]) =>
      Object.keys(prototype).some(
        name =>
          /(TEXTURE|FRAMEBUFFER|RENDERBUFFER)_BINDING/.test(name) &&
          context[name] === parameter,
      ),
    texStorage2D: (context, [, , format]) =>
      ![context.RGBA8, context.R8, context.RG8].includes(format),
  };
  const observers = {
    linkProgram: (context, [program]) =>
      trace.programs.push(describeProgram(context, program)),
    drawBuffers: (context, [buffers]) =>
      recordMaximum('drawBufferCount', buffers.length),
    texStorage2D: (context, values) =>
      recordMaximum('textureSize', ...values.slice(3, 5)),
    texImage2D: (context, values) =>
      recordMaximum('textureSize', ...values.slice(3, 5)),
    texStorage3D: (context, values) =>
      recordMaximum('volumeSize', ...values.slice(3, 6)),
  };

  for (const [name, { value }] of Object.entries(
    Object.getOwnPropertyDescriptors(prototype),
  )) {
    if (typeof value === 'function' && name !== 'constructor') {
      original[name] = value;
      prototype[name] = function traceCall(...values) {
        const result = value.apply(this, values);
        trace.callCounts[name] = (trace.callCounts[name] ?? 0) + 1;
        observers[name]?.(this, values);
        if (isUnsupported[name]?.(this, values)) {
          trace.unsupportedArguments.push(name);
        }
        if (name.startsWith('create')) {
          trace.liveObjects.set(result, { name, context: this });
        } else if (name.startsWith('delete')) {
          trace.liveObjects.delete(values[0]);
        }
        return result;
      };
    }
  }
  window.glTrace = trace;
}

/** Returns the number of calls of each method since the previous call of this function. */
export function takeCallCounts(page) {
  return page.evaluate(() => {
    const { callCounts } = window.glTrace;
    window.glTrace.callCounts = {};
    return callCounts;
  });
}

/** Counts the GL objects that are neither deleted nor part of a released context. */
export function countLiveGlObjects(page) {
  return page.evaluate(
    () =>
      [...window.glTrace.liveObjects.values()].filter(
        ({ context }) => !context.isContextLost(),
      ).length,
  );
}
