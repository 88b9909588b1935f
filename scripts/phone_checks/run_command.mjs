import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

/** Resolves to the command's stdout, or rejects with all of its output. */
export async function runCommand(command, commandArguments) {
  const {stdout} = await promisify(execFile)(command, commandArguments, {
    env: {...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1'},
    maxBuffer: Infinity,
  });
  return stdout;
}
