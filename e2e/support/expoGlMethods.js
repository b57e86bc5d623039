// Classifies WebGL methods by reading the installed expo-gl's C++ sources.
import fs from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../scripts/support/projectDirectory';

const SOURCE_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/expo-gl/common',
);
const BLOCKING_PATTERN =
  /addBlockingToNextBatch|exglIsObject|exglGetActiveInfo/;

const definitions = fs
  .readdirSync(SOURCE_DIRECTORY)
  .filter(name => /^EXWebGLMethods.*\.cpp$/.test(name))
  .flatMap(name =>
    fs
      .readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8')
      .split(/^(?=\w*NATIVE_METHOD\()/m)
      .slice(1),
  )
  .map(text => ({ name: text.match(/\(\s*(\w+)/)[1], text }));

const getNames = isSelected =>
  definitions.filter(({ text }) => isSelected(text)).map(({ name }) => name);

export const IMPLEMENTED_METHODS = getNames(text => !text.startsWith('UNIMPL'));
/** These make the JavaScript thread wait for the GL thread. */
export const BLOCKING_METHODS = getNames(text => BLOCKING_PATTERN.test(text));
