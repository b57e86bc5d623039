// Packs the fields into their textures, and unpacks them.
import { min } from '../../anatomy/expressions';
import { compileExpression } from '../compiler/compileExpression';
import { formatVector } from '../compiler/formatGlsl';
import { BODY_TEXTURES, HEART_TEXTURES } from '../fields';

export const FIELD_SAMPLERS_GLSL = `uniform sampler2D uHeartFields[${HEART_TEXTURES.length}], uBodyFields[${BODY_TEXTURES.length}];`;

const HEART_BLOOD_FIELDS = [
  'leftVentricleAndAorta',
  'leftAtrium',
  'rightHeart',
];

const listTextures = (samplerName, textures) =>
  textures.map((fields, index) => ({
    fields,
    sampler: `${samplerName}[${index}]`,
    texelName: `${samplerName}Texel${index}`,
  }));
const TEXTURES = [
  ...listTextures('uHeartFields', HEART_TEXTURES),
  ...listTextures('uBodyFields', BODY_TEXTURES),
];

const formatMinima = fields =>
  formatVector(
    fields.map(({ range }) => range[0]),
    4,
  );
const formatSpans = fields =>
  formatVector(
    fields.map(({ range }) => range[1] - range[0]),
    4,
  );

/** Emits statements that evaluate the fields and write them to `outFields`. */
export function compileFieldWrites(textures) {
  return textures
    .map(
      (fields, index) =>
        `outFields[${index}] = (vec4(${fields
          .map(({ name }) => name)
          .join(', ')}) - ${formatMinima(fields)}) / ${formatSpans(fields)};`,
    )
    .join('\n');
}

/** Emits the declarations of the fields that have an expression. */
export const compileFieldValues = textures =>
  textures
    .flat()
    .filter(({ expression }) => expression)
    .map(
      ({ name, expression }) =>
        `float ${name} = ${compileExpression(expression)};`,
    )
    .join('\n');

function compileTextureRead({ fields, sampler, texelName }, names, condition) {
  const decodeTexel = texel =>
    `${texel} * ${formatSpans(fields)} + ${formatMinima(fields)}`;
  const fetchSmooth = `textureLod(${sampler}, fieldUv, 0.)`;
  // A structure index cannot be interpolated.
  const fetchNearest = `texelFetch(${sampler}, ivec2(fieldUv * uFieldSize), 0)`;
  const declarations = fields.flatMap(({ name }, channel) => {
    const source = name.endsWith('Index')
      ? `(${decodeTexel(fetchNearest)})`
      : texelName;
    return names.includes(name) ? `float ${name} = ${source}[${channel}];` : [];
  });
  return [
    condition
      ? `vec4 ${texelName} = vec4(1.);\nif (${condition}) ${texelName} = ${fetchSmooth};\n${texelName} = ${decodeTexel(
          texelName,
        )};`
      : `vec4 ${texelName} = ${decodeTexel(fetchSmooth)};`,
    ...declarations,
  ].join('\n');
}

/**
 * Emits statements that declare each of `fieldNames` as a float at `polar`, and
 * fetch only the textures that hold them. `heartBlood` is the union of the cavities.
 * A texture is skipped, and its fields read their maxima, where the GLSL
 * condition in `conditions` under the name of its first field is false.
 */
export function compileFieldReads(fieldNames, conditions = {}) {
  const hasHeartBlood = fieldNames.includes('heartBlood');
  const names = hasHeartBlood
    ? [...fieldNames, ...HEART_BLOOD_FIELDS]
    : fieldNames;
  return [
    'vec2 fieldUv = convertToGridUv(polar, uFieldSize);',
    ...TEXTURES.filter(({ fields }) =>
      fields.some(({ name }) => names.includes(name)),
    ).map(texture =>
      compileTextureRead(texture, names, conditions[texture.fields[0].name]),
    ),
    hasHeartBlood
      ? `float heartBlood = ${compileExpression(min(...HEART_BLOOD_FIELDS))};`
      : '',
  ].join('\n');
}

export const getFieldNames = textures =>
  textures.flat().map(({ name }) => name);
