// Serves the preview: from source, or with --built from a production build.
import {build, createServer, preview} from 'vite';

async function startPreview() {
  if (process.argv.includes('--built')) {
    await build({logLevel: 'warn'});
    return preview();
  }
  return (await createServer()).listen();
}

(await startPreview()).printUrls();
