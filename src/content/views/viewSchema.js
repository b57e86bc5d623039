import { z } from 'zod';
import { STRUCTURES } from '../../simulator/anatomy/structures';
import { MAX_TILT_DEG } from '../../simulator/probe/pose';
import { WINDOWS } from './windows';

const text = z.string().min(1);

export const structureIdSchema = z.enum(STRUCTURES.map(({ id }) => id));
const structureIds = z.array(structureIdSchema).min(1);

export const viewDefinitionSchema = z.strictObject({
  id: text,
  name: text,
  shortName: text,
  windowId: z.enum(WINDOWS.map(({ id }) => id)),
  toleranceMm: z.number().positive(),
  toleranceDeg: z.number().positive(),
  // The id of a normal clip in the clinical manifest, where one exists.
  clinicalClipId: text.optional(),
  landmarks: z.array(z.strictObject({ label: text, structureIds })).min(1),
  // What every pose that scores 80 or more shows, and does not show.
  requiredStructureIds: structureIds,
  forbiddenStructureIds: structureIds,
  guide: z.strictObject({
    summary: text,
    // Replaces the location of the view's window.
    window: text.optional(),
    marker: text,
    steps: z.array(text).min(1),
    faults: z.array(z.strictObject({ sign: text, correction: text })).min(1),
  }),
});

/** Solved targets, by case id and then by view id. */
export const targetPosesSchema = z.record(
  text,
  z.record(
    text,
    z.strictObject({
      x: z.number(),
      y: z.number(),
      rotationDeg: z.int().min(0).max(359),
      tiltDeg: z.int().min(-MAX_TILT_DEG).max(MAX_TILT_DEG),
      depthMm: z.number().positive(),
    }),
  ),
);
