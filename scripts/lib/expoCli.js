import path from 'node:path';
import { PROJECT_ROOT } from './paths.js';
import { runQuietly } from './run.js';

const EXPO_CLI = path.join(PROJECT_ROOT, 'node_modules', 'expo', 'bin', 'cli');
const OFFLINE_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', CI: '1' };

/** Runs Expo's command line in production mode, with no network, telemetry or questions. */
export const runExpo = (args, { cwd = PROJECT_ROOT } = {}) =>
  runQuietly(process.execPath, [EXPO_CLI, ...args], {
    cwd,
    env: { ...process.env, ...OFFLINE_ENV, NODE_ENV: 'production' },
  });
