import { z } from 'zod';
import { BAND_TONES } from '../../calculation/bands';
import { sourceIdSchema } from '../sources';
import { MEASUREMENTS } from './measurements';

const textSchema = z.string().min(1);
const textListSchema = z.array(textSchema).min(1);
const decimalsSchema = z.int().min(0).max(3);
const functionSchema = z.custom(value => typeof value === 'function');

export const measurementSchema = z
  .strictObject({
    label: textSchema,
    symbol: textSchema,
    baseUnit: textSchema,
    quantity: z.enum(['bodyHeight', 'velocityTimeIntegral']).optional(),
    min: z.number().nonnegative(),
    max: z.number(),
    decimals: decimalsSchema,
    isInteger: z.boolean().optional(),
    isMagnitude: z.boolean().optional(),
    relatedMeasurementIds: z
      .array(z.enum(Object.keys(MEASUREMENTS)))
      .optional(),
  })
  .refine(({ min, max }) => min < max, 'min must be less than max');

/** Admits only valid measurements, so that a calculator fails with its input. */
const measurementIdSchema = z.enum(
  Object.keys(MEASUREMENTS).filter(
    id => measurementSchema.safeParse(MEASUREMENTS[id]).success,
  ),
);

function hasAscendingLimits(steps) {
  const limits = steps.map(({ below, upTo }) => below ?? upTo ?? Infinity);
  return (
    limits.at(-1) === Infinity &&
    limits.every((limit, index) => index === 0 || limit > limits[index - 1])
  );
}

const bandStepSchema = z.strictObject({
  label: textSchema,
  tone: z.enum(BAND_TONES),
  below: z.number().optional(),
  upTo: z.number().optional(),
});

const bandSetSchema = z.strictObject({
  context: textSchema.optional(),
  sex: z.enum(['female', 'male']).optional(),
  basis: z.enum(['guideline', 'study', 'convention', 'derived']),
  sourceIds: z.array(sourceIdSchema),
  bands: z
    .array(bandStepSchema)
    .min(2)
    .refine(hasAscendingLimits, 'limits must ascend to an unbounded last band'),
});

/** A measurement id, or an object when the input key differs from that id. */
const inputSchema = z.union([
  measurementIdSchema,
  z.strictObject({ key: textSchema, measurementId: measurementIdSchema }),
]);

export const calculatorSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9-]+$/),
  name: textSchema,
  aliases: textListSchema,
  inputs: z.array(inputSchema).min(1),
  formulaTemplate: textSchema,
  calculate: functionSchema,
  notComputable: z
    .array(z.strictObject({ when: functionSchema, reason: textSchema }))
    .default([]),
  resultSymbol: textSchema,
  resultUnit: z.string(),
  resultDecimals: decimalsSchema,
  resultMeasurementId: measurementIdSchema.optional(),
  allowNegative: z.boolean().default(false),
  bandSets: z.array(bandSetSchema).default([]),
  guidance: textListSchema,
  limits: textListSchema,
  sourceIds: z.array(sourceIdSchema).min(1),
});
