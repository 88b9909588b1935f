// Runs every step of the phone builds that needs neither Xcode nor Android's SDK.
import {mkdir, rm} from 'node:fs/promises';
import {
  checkAutolinking,
  checkCodegen,
} from './phone_checks/native_modules.mjs';
import {checkReleaseBundle} from './phone_checks/release_bundle.mjs';

for (const platform of ['android', 'ios']) {
  const outputDirectory = `build/phone/${platform}`;
  await rm(outputDirectory, {recursive: true, force: true});
  await mkdir(outputDirectory, {recursive: true});
  for (const check of [checkAutolinking, checkCodegen, checkReleaseBundle]) {
    console.log(`${platform}: ${await check(platform, outputDirectory)}`);
  }
}
