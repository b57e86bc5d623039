/** Returns the parsed `entries` that pass `schema`, so that one invalid entry cannot stop the app. */
export function parseContentList(schema, entries) {
  return entries
    .map(entry => schema.safeParse(entry))
    .filter(result => result.success)
    .map(result => result.data);
}
