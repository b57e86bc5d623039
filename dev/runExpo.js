const { spawn } = require('node:child_process');
const path = require('node:path');

// Without EXPO_UNSTABLE_HEADLESS the CLI downloads React Native DevTools, even when offline.
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Runs the Expo CLI without network access, and ties its lifetime and exit code to this process. */
function runExpo(cliArguments) {
  const child = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...cliArguments],
    {
      cwd: path.resolve(__dirname, '..'),
      env: { ...process.env, ...OFFLINE_ENVIRONMENT },
      stdio: 'inherit',
    },
  );
  ['SIGINT', 'SIGTERM'].forEach(signal =>
    process.on(signal, () => child.kill(signal)),
  );
  child.on('exit', exitCode => process.exit(exitCode ?? 1));
}

module.exports = { OFFLINE_ENVIRONMENT, runExpo };
