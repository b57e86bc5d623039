import { z } from 'zod';
import { sourceIdSchema } from '../sources';

const DEFAULT_REQUIRED_MATCH = 80;

const id = z.string().regex(/^[a-z0-9-]+$/);
const text = z.string().min(1);

const singlePictureSchemas = [
  z.strictObject({
    mediaId: id,
    // Replaces mediaId if it is bundled.
    clinicalMediaId: text.optional(),
    markedStructureId: id.optional(),
    // Ground-truth lengths to draw as callipers.
    lengthIds: z.array(text).optional(),
  }),
  z.strictObject({ illustrationId: id }),
  // The view's clinical clip if it is bundled, and its simulated loop otherwise.
  z.strictObject({ viewId: id }),
];

const optionSchema = z.union(
  singlePictureSchemas.map(schema => schema.extend({ label: text })),
);

const pictureSchema = z.union([
  ...singlePictureSchemas,
  z.strictObject({
    options: z.array(optionSchema).min(2),
    isLabelled: z.boolean().optional(),
  }),
]);

const startSchema = z.strictObject({
  viewId: id.optional(),
  poseOffset: z
    .partialRecord(
      z.enum(['x', 'y', 'rotationDeg', 'tiltDeg', 'rockDeg']),
      z.number(),
    )
    .optional(),
  depthMm: z.number().positive().optional(),
  gainDb: z.number().optional(),
});

const stepFields = { id, title: text, paragraphs: z.array(text).default([]) };
const readingFields = {
  ...stepFields,
  example: z
    .strictObject({ calculatorId: id, values: z.record(text, z.number()) })
    .optional(),
  referenceIds: z.array(id).default([]),
};
const taskFields = { ...stepFields, caseId: id.default('normal') };
const requiredMatch = z.int().min(1).max(100).default(DEFAULT_REQUIRED_MATCH);

const stepSchema = z
  .discriminatedUnion('kind', [
    z.strictObject({ kind: z.literal('text'), ...readingFields }),
    z.strictObject({
      kind: z.literal('media'),
      ...readingFields,
      picture: pictureSchema,
      // Shown only with the picture's clinicalMediaId.
      clinicalNote: text.optional(),
    }),
    z.strictObject({
      kind: z.literal('quiz'),
      ...stepFields,
      picture: pictureSchema.optional(),
      choices: z.array(text).min(3),
      explanations: z.array(text).min(3),
      correctIndex: z.int().nonnegative(),
    }),
    z.strictObject({
      kind: z.literal('probeTask'),
      ...taskFields,
      targetViewId: id,
      requiredMatch,
      start: startSchema,
      // Offers Mode, Freeze and Measure, for a task whose text asks for Doppler.
      hasScannerTools: z.boolean().default(false),
    }),
    z.strictObject({
      kind: z.literal('finalCheck'),
      ...taskFields,
      requiredMatch,
      rounds: z
        .array(z.strictObject({ targetViewId: id, start: startSchema }))
        .min(1),
    }),
    z.strictObject({
      kind: z.literal('measurementTask'),
      ...taskFields,
      targetViewId: id,
      measurementId: text,
    }),
  ])
  .transform(({ paragraphs, ...step }) => ({
    ...step,
    body: paragraphs.join('\n\n'),
  }));

export const lessonSchema = z.strictObject({
  id,
  moduleId: id,
  order: z.int().positive(),
  title: text,
  summary: text,
  thumbnail: pictureSchema,
  sourceIds: z.array(sourceIdSchema).min(1),
  steps: z.array(stepSchema).min(1),
});
