import { parseContentList } from '../parseContentList';
import { CATALOGUE } from './catalogue';
import { getAttribution } from './rangeText';
import { SCHEMAS_BY_KIND } from './schemas';

export { getAttribution, getRangeRows, getReferenceSummary } from './rangeText';

function parseGroupEntries({ id: groupId, entries }) {
  return Object.entries(entries).flatMap(([kind, entriesOfKind]) =>
    parseContentList(SCHEMAS_BY_KIND[kind], entriesOfKind).map(entry => ({
      ...entry,
      kind,
      groupId,
    })),
  );
}

export const REFERENCE_GROUPS = CATALOGUE.map(group => ({
  id: group.id,
  title: group.title,
  items: parseGroupEntries(group),
}));

export const REFERENCES = REFERENCE_GROUPS.flatMap(group => group.items);

const referencesById = new Map(
  REFERENCES.map(reference => [reference.id, reference]),
);

export function getReference(referenceId) {
  return referencesById.get(referenceId);
}

export function getRelatedReferences(calculatorId) {
  return REFERENCES.filter(reference =>
    reference.calculatorIds.includes(calculatorId),
  );
}

/** The `getFields` argument of `createSearchIndex`. */
export function getReferenceSearchFields(reference) {
  const { name, aliases, groupId, unit, parameters = [] } = reference;
  const group = REFERENCE_GROUPS.find(({ id }) => id === groupId);
  return {
    name,
    aliases,
    keywords: [
      group.title,
      getAttribution(reference),
      unit === '' ? 'ratio' : '',
      ...parameters.map(parameter => parameter.name),
    ],
  };
}
