// Content is parsed once, so compiling a parser for each schema costs more time than it saves.
const PARSE_OPTIONS = { jitless: true };

/** Returns the parsed `entries` that pass `schema`, so that one invalid entry cannot stop the app. */
export function parseContentList(schema, entries) {
  return entries
    .map(entry => schema.safeParse(entry, PARSE_OPTIONS))
    .filter(result => result.success)
    .map(result => result.data);
}
