import { z } from 'zod';
import { parseContentList } from '../content/parseContentList';

export const SCHEMA_VERSION = 1;

/** An array that drops its invalid and repeated entries and keeps their neighbours. */
function createEntryListSchema(entrySchema, getEntryKey) {
  return z
    .array(z.unknown())
    .catch(() => [])
    .transform(entries => {
      const validEntries = parseContentList(entrySchema, entries);
      return [
        ...new Map(
          validEntries.map(entry => [getEntryKey(entry), entry]),
        ).values(),
      ];
    });
}

const lessonProgressSchema = z.object({
  lessonId: z.string(),
  state: z.enum(['notStarted', 'inProgress', 'completed']),
  currentStep: z.int().nonnegative(),
  passedStepIds: z.array(z.string()).catch(() => []),
  updatedAt: z.iso.datetime(),
});

const favouriteSchema = z.object({
  id: z.string(),
  itemType: z.enum(['calculator', 'reference']),
  itemId: z.string(),
  createdAt: z.iso.datetime(),
});

// Every field falls back on its own, so parsing {} gives a slice's default state.
export const progressSchema = z.object({
  lessons: createEntryListSchema(lessonProgressSchema, entry => entry.lessonId),
});

export const favouritesSchema = z.object({
  items: createEntryListSchema(
    favouriteSchema,
    entry => `${entry.itemType}:${entry.itemId}`,
  ),
});

export const preferencesSchema = z.object({
  disclaimerAccepted: z.boolean().catch(false),
  unitSystem: z.enum(['metric', 'alternative']).catch('metric'),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  areHintsEnabled: z.boolean().catch(true),
  hasSeenGestureTip: z.boolean().catch(false),
});
