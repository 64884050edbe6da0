import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { PROJECT_ROOT } from './paths.js';

/** Runs a command in the project's folder, showing its output. Resolves to whether it succeeded. */
export async function runShown(command, args) {
  const [status] = await once(spawn(command, args, { cwd: PROJECT_ROOT, stdio: 'inherit' }), 'close');
  return status === 0;
}

/** Runs a command without showing its output, which goes into the error if it fails. */
export async function runQuietly(command, args, options) {
  const child = spawn(command, args, { cwd: PROJECT_ROOT, stdio: ['ignore', 'pipe', 'pipe'], ...options });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => output.push(chunk));
  const [status] = await once(child, 'close');
  if (status !== 0) throw new Error(`${[command, ...args].join(' ')} failed:\n${Buffer.concat(output)}`);
}
