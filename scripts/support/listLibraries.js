import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './projectDirectory';

/**
 * Splits a licence text into unwrapped paragraphs, which fit a phone's width.
 * Hermes stores equal strings once, so the paragraphs that licences share cost no extra bytecode.
 */
function splitParagraphs(text) {
  return text
    .trim()
    .split(/\r?\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' '));
}

function readLibrary(packageDirectory) {
  const readPackageFile = file =>
    readFileSync(path.join(PROJECT_DIRECTORY, packageDirectory, file), 'utf8');
  const { name, license: licence } = JSON.parse(
    readPackageFile('package.json'),
  );
  const licenceFile = readdirSync(
    path.join(PROJECT_DIRECTORY, packageDirectory),
  ).find(file => /^licen[cs]e/i.test(file));
  const paragraphs = licenceFile
    ? splitParagraphs(readPackageFile(licenceFile))
    : [
        `This package declares the ${licence} licence and includes no licence file.`,
      ];
  return { name, licence, paragraphs };
}

/** Returns the name, licence and licence text of each package that owns one of `modulePaths`. */
export function listLibraries(modulePaths) {
  const packageDirectories = modulePaths.map(
    modulePath => modulePath.match(/^.*node_modules\/(@[^/]+\/)?[^/]+/)?.[0],
  );
  const libraries = [...new Set(packageDirectories.filter(Boolean))]
    .sort()
    .map(readLibrary);
  const librariesByName = new Map(
    libraries.map(library => [library.name, library]),
  );
  return [...librariesByName.keys()]
    .sort()
    .map(name => librariesByName.get(name));
}
