// Bundles src/editor/page into one HTML string, which every editor host loads.
import {createHash} from 'node:crypto';
import {writeFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {build} from 'vite';

const EDITOR_URL = new URL('../src/editor/', import.meta.url);

async function bundlePage() {
  const [{output}] = await build({
    configFile: false,
    logLevel: 'warn',
    define: {'process.env.NODE_ENV': '"production"'},
    build: {
      write: false,
      target: ['chrome105', 'safari16.4'],
      lib: {
        entry: fileURLToPath(new URL('page/main.js', EDITOR_URL)),
        formats: ['iife'],
        name: 'editor',
      },
    },
  });
  return {
    script: output.find(file => file.type === 'chunk').code,
    css: output.find(file => file.fileName.endsWith('.css')).source,
  };
}

/** The HTML parser gives these sequences a meaning even inside a script. */
function escapeInlineScript(script) {
  return script.replace(/<(?=!--|\/?script)/gi, '\\x3C');
}

function buildHtml(script, css) {
  const scriptHash = createHash('sha256').update(script).digest('base64');
  const contentSecurityPolicy = [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}'`,
    "style-src 'unsafe-inline'",
    "img-src 'self' file: data:",
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<title>Note editor</title>
<style>${css}</style>
<style id="appearance"></style>
</head>
<body><script>${script}</script></body>
</html>`;
}

const {script, css} = await bundlePage();
const html = buildHtml(escapeInlineScript(script), css);
await writeFile(
  new URL('page.generated.js', EDITOR_URL),
  `export const PAGE_HTML = ${JSON.stringify(html)};\n`,
);
