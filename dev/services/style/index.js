import {Buffer} from 'buffer';
import {FONT_URLS} from '../../fonts';
import {Gradient} from './gradient';

async function readFontFile(fileName) {
  const response = await fetch(FONT_URLS[fileName]);
  return Buffer.from(await response.arrayBuffer()).toString('base64');
}

export function createStyleServices() {
  return {fonts: {readFontFile}, Gradient};
}
