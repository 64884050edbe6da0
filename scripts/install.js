// Every command starts here, so that each works on a fresh clone.
import { ensurePackages } from './lib/packages.js';
import { PROJECT_ROOT } from './lib/paths.js';

try {
  ensurePackages(PROJECT_ROOT);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
