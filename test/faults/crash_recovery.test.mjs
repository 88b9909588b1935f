import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {test} from 'node:test';
import {isDeepStrictEqual} from 'node:util';
import fc from 'fast-check';
import {importBundled} from '../../bench/harness/import_bundled.mjs';

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 8);
const KILL_POINT = fc.noBias(
  fc.record({lineNumber: fc.nat(100), delayMs: fc.nat(5)}),
);

const {BUNDLE_URL, inspectLibrary} = await importBundled(
  'test/faults/workload.js',
);

/** Returns the acknowledged note states, and the one that was in progress. */
async function runUntilKilled(directory, seed, {lineNumber, delayMs}) {
  const script = `import(process.argv[1]).then(module => module.runWorkload(process.argv[2], ${seed}))`;
  const child = spawn(process.execPath, ['-e', script, BUNDLE_URL, directory], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const acknowledgedNotes = {};
  let pendingNote;
  let lineCount = 0;
  for await (const line of createInterface({input: child.stdout})) {
    if (lineCount === lineNumber) {
      setTimeout(() => child.kill('SIGKILL'), delayMs);
    }
    lineCount += 1;
    if (line === 'ack') {
      acknowledgedNotes[pendingNote.id] = pendingNote;
    } else {
      pendingNote = JSON.parse(line);
    }
  }
  assert.ok(child.killed, 'the workload exited before it was killed');
  return {acknowledgedNotes, pendingNote};
}

test(`${KILL_COUNT} kills lose no acknowledged change and break no invariant`, async context => {
  const directory = await mkdtemp(path.join(tmpdir(), 'tuckleaf-'));
  context.after(() => rm(directory, {recursive: true}));
  const killPoints = fc.sample(KILL_POINT, {seed: 1, numRuns: KILL_COUNT});
  const expectedNotes = {};

  for (const [seed, killPoint] of killPoints.entries()) {
    const {acknowledgedNotes, pendingNote} = await runUntilKilled(
      directory,
      seed,
      killPoint,
    );
    const library = await inspectLibrary(directory);
    Object.assign(expectedNotes, acknowledgedNotes);
    // The change in progress is either applied completely or not at all.
    if (isDeepStrictEqual(library.notes[pendingNote.id], pendingNote)) {
      expectedNotes[pendingNote.id] = pendingNote;
    }
    assert.deepEqual(library, {notes: expectedNotes, violations: []});
  }
  context.diagnostic(`${Object.keys(expectedNotes).length} notes checked`);
});
