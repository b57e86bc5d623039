import { z } from 'zod';
import { parseContentList } from '../parseContentList';
import { GUIDELINES } from './guidelines';
import { STUDIES } from './studies';

function getFirstAuthor(citation) {
  return citation.split(' ')[0];
}

const sourceSchema = z
  .strictObject({
    id: z.string().min(1),
    society: z.string().min(1).nullable().default(null),
    year: z.int(),
    citation: z.string().min(1),
    url: z.string().startsWith('https://'),
  })
  .transform(source => ({
    ...source,
    label: `${source.society ?? getFirstAuthor(source.citation)} ${
      source.year
    }`,
  }));

export const SOURCES = parseContentList(sourceSchema, [
  ...GUIDELINES,
  ...STUDIES,
]);

const sourcesById = new Map(SOURCES.map(source => [source.id, source]));

export function getSource(sourceId) {
  return sourcesById.get(sourceId);
}

export const sourceIdSchema = z.enum([...sourcesById.keys()]);
