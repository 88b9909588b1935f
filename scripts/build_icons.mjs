// Regenerates the native projects' icons from assets/icon.svg.
import {readFile} from 'node:fs/promises';
import {writeAndroidIcons} from './icons/android_icons.mjs';
import {writeIosIcons} from './icons/ios_icons.mjs';

const svg = await readFile('assets/icon.svg', 'utf8');
await writeAndroidIcons(svg);
await writeIosIcons(svg);
