import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { runExpo } from './expoCli.js';
import { withFileLock } from './fileLock.js';
import { BUILD_ROOT, PROJECT_ROOT } from './paths.js';

const WEB_BUILDS = path.join(BUILD_ROOT, 'web');
const INPUT_FOLDERS = ['src', 'assets', 'public'];
const INPUT_ROOT_FILES =
  /^(App\.js|index\.js|(app|babel|metro)\.config\.c?js|package\.json|npm-shrinkwrap\.json|\.env.*)$/;
// An older build may still be behind a running server, so it stays until a week after its last use.
const KEEP_UNUSED_MS = 7 * 24 * 60 * 60 * 1000;

function listInputs() {
  const rootFiles = fs.readdirSync(PROJECT_ROOT).filter((name) => INPUT_ROOT_FILES.test(name));
  const nested = INPUT_FOLDERS.flatMap((folder) =>
    fs.readdirSync(path.join(PROJECT_ROOT, folder), { recursive: true }).map((name) => path.join(folder, name)),
  );
  return [...rootFiles, ...nested].filter((name) => fs.statSync(path.join(PROJECT_ROOT, name)).isFile()).sort();
}

function hashInputs() {
  const hash = createHash('sha256');
  for (const name of listInputs()) hash.update(`${name}\0`).update(fs.readFileSync(path.join(PROJECT_ROOT, name)));
  // Expo writes these settings into the bundle.
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(settings.sort())).digest('hex').slice(0, 16);
}

function removeUnusedBuilds() {
  for (const name of fs.readdirSync(WEB_BUILDS)) {
    const folder = path.join(WEB_BUILDS, name);
    if (Date.now() - fs.statSync(folder).mtimeMs > KEEP_UNUSED_MS) fs.rmSync(folder, { recursive: true, force: true });
  }
}

async function exportTo(folder) {
  console.error('Building the app for the browser. The first build takes a minute or two…');
  removeUnusedBuilds();
  // The folder gets its name only once it is complete, so an interrupted build is never served.
  const draft = path.join(WEB_BUILDS, `draft-${process.pid}`);
  try {
    await runExpo(['export', '--platform', 'web', '--output-dir', draft]);
    fs.renameSync(draft, folder);
  } finally {
    fs.rmSync(draft, { recursive: true, force: true });
  }
}

const currentFolder = () => path.join(WEB_BUILDS, hashInputs());

/** The folder of the production web build of the code as it is now, built first if need be. */
export async function ensureWebBuild() {
  let folder = currentFolder();
  if (!fs.existsSync(folder)) {
    fs.mkdirSync(WEB_BUILDS, { recursive: true });
    await withFileLock(path.join(BUILD_ROOT, 'web.lock'), async () => {
      folder = currentFolder(); // The code may have changed during the wait.
      if (!fs.existsSync(folder)) await exportTo(folder);
    });
  }
  fs.utimesSync(folder, new Date(), new Date());
  return folder;
}
