const UNIFORM_TYPES = {
  float: 0x1406,
  vec2: 0x8b50,
  vec3: 0x8b51,
  vec4: 0x8b52,
  int: 0x1404,
  bool: 0x8b56,
  ivec2: 0x8b53,
  ivec3: 0x8b54,
  mat3: 0x8b5b,
  mat4: 0x8b5c,
  sampler2D: 0x8b5e,
  sampler3D: 0x8b5f,
};
const PARAMETER_LIMIT = 4096;

/** Lists the variables that `source` declares with `qualifier`, as getActiveUniform would. */
function findVariables(source, qualifier) {
  const pattern = new RegExp(
    `^\\s*${qualifier} (?:\\w+p )?(\\w+) ([^;]+);`,
    'gm',
  );
  return [...source.matchAll(pattern)].flatMap(([, type, declarations]) =>
    declarations.split(',').map(declaration => {
      const [, name, size] = declaration.match(/(\w+)(?:\[(\d+)\])?/);
      return {
        name: size ? `${name}[0]` : name,
        size: Number(size ?? 1),
        type: UNIFORM_TYPES[type],
      };
    }),
  );
}

/** A variable counts as active if its name occurs again after the declaration. */
const findActiveVariables = (source, qualifier) =>
  findVariables(source, qualifier).filter(
    ({ name }) =>
      source.split(new RegExp(`\\b${name.replace('[0]', '')}\\b`)).length > 2,
  );

/**
 * A WebGL 2 context that draws nothing, on which three.js runs as it would on
 * a phone. Any method that is neither below nor in `overrides` does nothing.
 */
export function createFakeGlContext(overrides) {
  let nextConstant = 1;
  const createMember = name => {
    if (/^[A-Z]/.test(name)) {
      return nextConstant++;
    }
    return name.startsWith('create') ? () => ({ shaders: [] }) : () => {};
  };
  // Members are defined on first use, so that steady frames do not pay for the proxy.
  const context = Object.create(
    new Proxy(
      {},
      { get: (_, name) => (context[name] = createMember(String(name))) },
    ),
  );

  return Object.assign(context, {
    drawingBufferWidth: 780,
    drawingBufferHeight: 1688,
    getContextAttributes: () => ({ alpha: true }),
    getExtension: () => null,
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    getParameter(name) {
      if (name === context.VERSION) {
        return 'OpenGL ES 3.0';
      }
      return [context.VIEWPORT, context.SCISSOR_BOX].includes(name)
        ? [0, 0, 1, 1]
        : PARAMETER_LIMIT;
    },
    shaderSource: (shader, source) => Object.assign(shader, { source }),
    attachShader: (program, shader) => program.shaders.push(shader),
    linkProgram(program) {
      const uniforms = program.shaders.flatMap(({ source }) =>
        findActiveVariables(source, 'uniform'),
      );
      program.uniforms = [
        ...new Map(uniforms.map(uniform => [uniform.name, uniform])).values(),
      ];
      program.attributes = findActiveVariables(program.shaders[0].source, 'in');
    },
    getProgramParameter(program, name) {
      if (name === context.ACTIVE_UNIFORMS) {
        return program.uniforms.length;
      }
      return name === context.ACTIVE_ATTRIBUTES
        ? program.attributes.length
        : true;
    },
    getActiveUniform: (program, index) => program.uniforms[index],
    getActiveAttrib: (program, index) => program.attributes[index],
    getUniformLocation: () => ({}),
    getAttribLocation: (program, name) =>
      program.attributes.findIndex(attribute => attribute.name === name),
    ...overrides,
  });
}
