import { z } from 'zod';
import { isWebUrl } from '../../utils/webUrl';

const webUrlSchema = z.string().refine(isWebUrl);

// Loose, so that an asset keeps the fields of its kind, such as an overlay's anchors.
export const mediaAssetSchema = z.looseObject({
  id: z.string().min(1),
  type: z.enum(['model', 'clip', 'image', 'overlay', 'font', 'icon']),
  title: z.string().min(1),
  caption: z.string().optional(),
  file: z.string().min(1),
  width: z.number().positive().optional(),
  height: z.number().positive().optional(),
  creator: z.string().min(1),
  licence: z.string().min(1),
  licenceUrl: webUrlSchema.optional(),
  changes: z.string().min(1),
  sourceUrl: webUrlSchema.nullable(),
  appAuthored: z.boolean(),
});
