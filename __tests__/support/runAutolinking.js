import { execFileSync } from 'node:child_process';

/** Runs a command of expo-modules-autolinking and returns its parsed output. */
export function runAutolinking(command, platform) {
  const cliPath = require.resolve('expo/bin/autolinking');
  return JSON.parse(
    execFileSync(process.execPath, [
      cliPath,
      command,
      '--platform',
      platform,
      '--json',
    ]),
  );
}
