import { CATALOGUE } from './catalogue';
import { SCHEMAS_BY_KIND } from './schemas';

export { getAttribution, getRangeRows, getReferenceSummary } from './rangeText';

function parseGroupEntries({ id: groupId, entries }) {
  return Object.entries(entries).flatMap(([kind, entriesOfKind]) =>
    entriesOfKind.map(entry => ({
      ...SCHEMAS_BY_KIND[kind].parse(entry),
      kind,
      groupId,
    })),
  );
}

export const REFERENCE_GROUPS = CATALOGUE.map(group => ({
  id: group.id,
  title: group.title,
  references: parseGroupEntries(group),
}));

export const REFERENCES = REFERENCE_GROUPS.flatMap(group => group.references);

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
