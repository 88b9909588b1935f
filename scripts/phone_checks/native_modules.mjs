import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import {runCommand} from './run_command.mjs';

async function runAutolinking(subcommand, platform) {
  const commandArguments = [subcommand, '--platform', platform, '--json'];
  return JSON.parse(
    await runCommand('expo-modules-autolinking', commandArguments),
  );
}

export async function checkAutolinking(platform) {
  const {duplicates} = await runAutolinking('verify', platform);
  assert.equal(
    duplicates.length,
    0,
    `Native modules are installed twice: ${duplicates.map(({name}) => name)}`,
  );
  const {project, dependencies} = await runAutolinking(
    'react-native-config',
    platform,
  );
  assert.ok(project[platform], `Autolinking found no ${platform} project`);
  const {modules} = await runAutolinking('resolve', platform);
  return `${Object.keys(dependencies).length} libraries and ${modules.length} Expo modules autolink`;
}

export async function checkCodegen(platform, outputDirectory) {
  const codegenDirectory = `${outputDirectory}/codegen`;
  await runCommand('react-native', [
    'codegen',
    ...['--platform', platform],
    ...['--outputPath', codegenDirectory],
  ]);
  const paths = await readdir(codegenDirectory, {recursive: true});
  const headerCount = paths.filter(path => path.endsWith('.h')).length;
  assert.ok(headerCount > 0, `Codegen wrote no header to ${codegenDirectory}`);
  return `codegen wrote ${headerCount} headers`;
}
