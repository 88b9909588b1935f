import {readFile} from 'node:fs/promises';
import path from 'node:path';

export const FONT_DIRECTORY = path.resolve('assets/fonts');

export function createStyleServices() {
  return {
    fonts: {
      readFontFile: fileName =>
        readFile(path.join(FONT_DIRECTORY, fileName), 'base64'),
    },
  };
}
