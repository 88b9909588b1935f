import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

/** `path` is relative to assets/, and `encoding` is 'utf8' or 'base64'. */
export function readBundledAsset(path, encoding) {
  return Platform.OS === 'android'
    ? readFileAssets(path, encoding)
    : readFile(`${MainBundlePath}/${path}`, encoding);
}
