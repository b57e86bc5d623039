import fs from 'node:fs';
import path from 'node:path';
import prettier from 'prettier';
import { PROJECT_DIRECTORY } from '../support/projectDirectory';

/** Writes JavaScript or JSON text to a path from the project root, formatted as the linter expects. */
export function writeSourceFile(relativePath, text) {
  const filepath = path.join(PROJECT_DIRECTORY, relativePath);
  const options = prettier.resolveConfig.sync(filepath);
  fs.writeFileSync(filepath, prettier.format(text, { ...options, filepath }));
}
