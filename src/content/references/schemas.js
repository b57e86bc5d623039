import { z } from 'zod';
import { sourceIdSchema } from '../sources';
import { GRADE_TONES } from './gradeTones';
import { areIntervalsContiguous, intervalSchema } from './interval';

const textSchema = z.string().min(1);
const optionalTextSchema = textSchema.nullable().default(null);
const CONTIGUITY_MESSAGE = 'intervals must have no gap and no overlap';

const entryFields = {
  id: z.string().regex(/^[a-z0-9-]+$/),
  name: textSchema,
  aliases: z.array(textSchema),
  method: textSchema,
  limits: textSchema,
  superseded: optionalTextSchema,
  otherGuidelines: optionalTextSchema,
  basis: z
    .enum(['guideline', 'study', 'derived', 'convention'])
    .default('guideline'),
  sourceIds: z.array(sourceIdSchema).min(1),
  calculatorIds: z.array(textSchema).default([]),
};

/** An empty `unit` is a ratio. `quantity` is as in `getPreferredUnit`. */
const unitFields = { unit: z.string(), quantity: textSchema.optional() };

/** Turns `{ Mild: '(5.8, 6.3]' }` into a list of bands. */
const gradesSchema = z
  .partialRecord(z.enum(Object.keys(GRADE_TONES)), intervalSchema)
  .transform(intervalsByLabel =>
    Object.entries(intervalsByLabel).map(([label, interval]) => ({
      label,
      tone: GRADE_TONES[label],
      ...interval,
    })),
  );

const rangeSchema = z
  .strictObject({
    sex: z.enum(['any', 'female', 'male']).default('any'),
    ageGroup: optionalTextSchema,
    normal: intervalSchema,
    partitions: gradesSchema.default([]),
  })
  .refine(
    ({ normal, partitions }) => areIntervalsContiguous([normal, ...partitions]),
    CONTIGUITY_MESSAGE,
  );

/** `interval` holds the values that meet the threshold. */
const thresholdSchema = z.strictObject({
  label: textSchema,
  interval: intervalSchema.refine(
    ({ lower, upper }) => (lower === null) !== (upper === null),
    'a threshold must have exactly one limit',
  ),
});

const measurementSchema = z
  .strictObject({
    ...entryFields,
    ...unitFields,
    // The limits are stored as magnitudes and displayed with a minus sign.
    isNegative: z.boolean().default(false),
    ranges: z.array(rangeSchema).default([]),
    threshold: thresholdSchema.nullable().default(null),
  })
  .refine(
    ({ ranges, threshold }) => (ranges.length === 0) !== (threshold === null),
    'a measurement must have either ranges or a threshold',
  );

const severityTableSchema = z.strictObject({
  ...entryFields,
  parameters: z
    .array(
      z.strictObject({
        name: textSchema,
        ...unitFields,
        bands: gradesSchema.refine(areIntervalsContiguous, CONTIGUITY_MESSAGE),
        note: optionalTextSchema,
      }),
    )
    .min(1),
  signsOfSevere: z.array(textSchema).default([]),
});

/** A named finding, with the reference entry that explains how to measure it. */
const findingSchema = z.strictObject({
  name: textSchema,
  description: textSchema,
  referenceId: optionalTextSchema,
});

const signsSchema = z.strictObject({
  ...entryFields,
  summary: textSchema,
  signGroups: z.array(
    z.strictObject({ title: textSchema, signs: z.array(findingSchema).min(1) }),
  ),
});

const stepsSchema = z.strictObject({
  ...entryFields,
  summary: textSchema,
  steps: z.array(
    z.strictObject({
      title: textSchema,
      criteria: z.array(findingSchema).min(1),
      outcomes: z.array(
        z.strictObject({ condition: textSchema, result: textSchema }),
      ),
    }),
  ),
});

const segmentMapSchema = z.strictObject({
  ...entryFields,
  summary: textSchema,
  territories: z.array(z.strictObject({ id: textSchema, name: textSchema })),
  segments: z.array(
    z.strictObject({
      number: z.int().positive(),
      name: textSchema,
      level: z.enum(['basal', 'mid', 'apical', 'apex']),
      territoryId: textSchema,
      viewNames: z.array(textSchema).min(1),
    }),
  ),
});

export const SCHEMAS_BY_KIND = {
  measurement: measurementSchema,
  severityTable: severityTableSchema,
  signs: signsSchema,
  steps: stepsSchema,
  segmentMap: segmentMapSchema,
};
