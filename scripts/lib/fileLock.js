import { linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

const RETRY_MS = 250;

function tryToLock(file) {
  // A link appears whole or not at all, so no one can read a lock before its owner is written in it.
  const draft = `${file}.${process.pid}`;
  writeFileSync(draft, String(process.pid));
  try {
    linkSync(draft, file);
    return true;
  } catch (error) {
    if (error.code === 'EEXIST') return false;
    throw error;
  } finally {
    rmSync(draft);
  }
}

function isAbandoned(file) {
  try {
    process.kill(Number(readFileSync(file, 'utf8')), 0); // Signal 0 only asks whether the process exists.
    return false;
  } catch (error) {
    return error.code === 'ESRCH';
  }
}

/** Runs `task` once no other caller, in any process, holds the lock `file`. A dead process's lock is taken over. */
export async function withFileLock(file, task) {
  while (!tryToLock(file)) {
    if (isAbandoned(file)) rmSync(file, { force: true });
    else await sleep(RETRY_MS);
  }
  try {
    return await task();
  } finally {
    rmSync(file, { force: true });
  }
}
