// Label overlays, kept apart from the frames that they annotate. Positions are
// fractions of the whole frame, so they hold at any size.
import { z } from 'zod';
import { getStructure } from '../../../simulator/anatomy/structures';
import { getOverlayId } from '../mediaIds';
import { structureIdSchema } from '../viewSchema';
import clinicalOverlays from './clinicalOverlays.json';
import simulatedOverlays from './simulatedOverlays.json';

const fraction = z.number().min(0).max(1);

const overlaySchema = z.strictObject({
  aspectRatio: z.number().positive(),
  // Simulated frames only: converts image mm to fractions of the frame.
  sector: z
    .strictObject({
      apexX: fraction,
      apexY: fraction,
      // The sector's radius divided by the frame's height.
      depthFraction: fraction,
      depthMm: z.number().positive(),
    })
    .optional(),
  anchors: z.partialRecord(structureIdSchema, z.tuple([fraction, fraction])),
});

function createLabel([structureId, [x, y]]) {
  const { abbreviation, name } = getStructure(structureId);
  return { structureId, text: abbreviation, name, x, y };
}

/** Drops an invalid entry, whose media then shows without labels. */
export function parseOverlays(entriesByMediaId) {
  return Object.entries(entriesByMediaId).flatMap(([mediaId, entry]) => {
    const { success, data } = overlaySchema.safeParse(entry);
    if (!success) {
      return [];
    }
    const { anchors, ...geometry } = data;
    const labels = Object.entries(anchors).map(createLabel);
    return { id: getOverlayId(mediaId), mediaId, ...geometry, labels };
  });
}

/** Model-labelled, from the frames of each clinical clip. */
export const CLINICAL_OVERLAYS = parseOverlays(clinicalOverlays);
/** Generated from the simulator's label map. */
export const SIMULATED_OVERLAYS = parseOverlays(simulatedOverlays);

const OVERLAYS_BY_MEDIA_ID = new Map(
  [...CLINICAL_OVERLAYS, ...SIMULATED_OVERLAYS].map(overlay => [
    overlay.mediaId,
    overlay,
  ]),
);

export function getClipOverlay(mediaId) {
  return OVERLAYS_BY_MEDIA_ID.get(mediaId);
}
