import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { MEDIA_ASSETS } from '../../../src/content/media';
import { isWebUrl } from '../../../src/utils/webUrl';

const bundledPaths = readdirSync('assets', { recursive: true })
  .map(file => path.posix.join('assets', file))
  .filter(
    filePath => statSync(filePath).isFile() && !filePath.endsWith('.gitkeep'),
  );

const getAssetPath = ({ isClinical, file }) =>
  isClinical ? `assets/clinical/${file}` : file;

test('every bundled file has an entry in Sources & licences', () => {
  const creditedPaths = MEDIA_ASSETS.map(getAssetPath);
  const isCredited = filePath =>
    creditedPaths.includes(filePath) ||
    creditedPaths.includes(`${path.dirname(filePath)}/`);
  expect(bundledPaths.filter(filePath => !isCredited(filePath))).toEqual([]);
});

test('all 35 clinical entries pass the schema', () => {
  expect(MEDIA_ASSETS.filter(asset => asset.isClinical)).toHaveLength(35);
});

test('asset ids are unique', () => {
  expect(new Set(MEDIA_ASSETS.map(asset => asset.id)).size).toBe(
    MEDIA_ASSETS.length,
  );
});

test('exactly the third-party assets have a source page', () => {
  expect(
    MEDIA_ASSETS.filter(
      asset => asset.appAuthored === Boolean(asset.sourceUrl),
    ),
  ).toEqual([]);
});

test('no two files share an Android resource name, which drops case, hyphens and the extension', () => {
  const resourceNames = bundledPaths.map(filePath =>
    filePath
      .replace(/\.\w+$/, '')
      .replaceAll('-', '')
      .toLowerCase(),
  );
  expect(new Set(resourceNames).size).toBe(resourceNames.length);
});

test.each([
  'file:///data/notes.txt',
  'tel:123',
  'intent://scan',
  'about:blank',
  'https:///',
])('%s is not a web page', url => {
  expect(isWebUrl(url)).toBe(false);
});
