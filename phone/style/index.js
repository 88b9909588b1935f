import {readBundledAsset} from '../platform/bundled_assets';
import {Gradient} from './gradient';

export function createStyleServices() {
  return {
    fonts: {
      readFontFile: fileName => readBundledAsset(`fonts/${fileName}`, 'base64'),
    },
    Gradient,
  };
}
