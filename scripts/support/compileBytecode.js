import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Compiles a bundle with the flags of a release build, and returns the size of its bytecode in bytes. */
export function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    require.resolve(
      `hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ),
    [
      '-O',
      '-w',
      '-output-source-map',
      '-emit-binary',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
  );
  return statSync(bytecodePath).size;
}
