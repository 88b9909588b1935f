import assert from 'node:assert/strict';
import {readFile, stat} from 'node:fs/promises';
import {runCommand} from './run_command.mjs';

const DEVELOPMENT_SOURCE_PATTERN = /^\/(bench|dev|scripts|server|test)\//;

const HOST = `${process.platform}-${process.arch}`;
const HERMESC_PATHS = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
};

async function formatFileSize(path) {
  return `${((await stat(path)).size / 1e6).toFixed(2)} MB`;
}

/** Returns the paths of the bundled modules, with the project as their root. */
async function buildBundle(platform, bundlePath) {
  await runCommand('expo', [
    'export:embed',
    ...['--platform', platform],
    ...['--entry-file', 'index.js'],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', `${bundlePath}.map`],
  ]);
  const {sources} = JSON.parse(await readFile(`${bundlePath}.map`));
  return sources.map(source => source.replace(process.cwd(), ''));
}

async function compileBytecode(bundlePath) {
  if (!(HOST in HERMESC_PATHS)) {
    return `bytecode NOT compiled: hermes-compiler has no binary for ${HOST}`;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  await runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[HOST]}`,
    ['-emit-binary', '-O', '-w', `-out=${bytecodePath}`, bundlePath],
  );
  return `${await formatFileSize(bytecodePath)} of Hermes bytecode`;
}

export async function checkReleaseBundle(platform, outputDirectory) {
  const bundlePath = `${outputDirectory}/index.bundle`;
  const sources = await buildBundle(platform, bundlePath);
  assert.ok(
    sources.includes('/phone/index.js'),
    `${bundlePath}.map does not list /phone/index.js`,
  );
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  assert.equal(
    developmentSources.length,
    0,
    `${bundlePath} contains development sources: ${developmentSources}`,
  );
  return `${sources.length} modules, ${await compileBytecode(bundlePath)}`;
}
