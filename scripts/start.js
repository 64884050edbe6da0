// The app in a browser, on live feeds.
import { BUILTIN_SOURCES } from '../src/data/builtinSources.js';
import { checkPort, readOptions, resolveTypedPath, runCommand } from './lib/command.js';
import { startAppServer } from './server/appServer.js';
import { readSourceFile } from './server/sourceFile.js';

const DEFAULT_PORT = '8080';

await runCommand(async () => {
  const options = readOptions(['port', 'sources'], 'npm start -- [--port N] [--sources FILE.json]');
  const sources = options.sources === undefined ? BUILTIN_SOURCES : readSourceFile(resolveTypedPath(options.sources));
  const port = await checkPort(options.port ?? DEFAULT_PORT);

  const { origin } = await startAppServer({ port, sources, profile: 'live' });
  console.log(`Map Based News Reader is at ${origin}\nPress Ctrl+C to stop.`);
});
