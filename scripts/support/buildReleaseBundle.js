import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { OFFLINE_ENVIRONMENT } from '../../dev/runExpo';
import { PROJECT_DIRECTORY } from './projectDirectory';

/**
 * Bundles index.js for `platform` ('android' or 'ios') as a release build does.
 * `modulePaths` lists the bundled source files, relative to the project.
 */
export function buildReleaseBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const assetDirectory = path.join(outputDirectory, 'assets');
  mkdirSync(assetDirectory, { recursive: true });
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export:embed',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${assetDirectory}`,
    ],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...OFFLINE_ENVIRONMENT, NODE_ENV: 'production' },
      stdio: 'pipe',
      encoding: 'utf8',
    },
  );
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const modulePaths = sources.map(source =>
    source.replace(PROJECT_DIRECTORY, '').replace(/^\//, ''),
  );
  return { bundlePath, assetDirectory, modulePaths };
}
