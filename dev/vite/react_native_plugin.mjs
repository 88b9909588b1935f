// Applies the transforms that Metro applies and Vite does not: JSX in .js files,
// the extraction of Reanimated's worklets, and `require` of an image.
import {hash} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {transformAsync} from '@babel/core';
import {transformWithOxc} from 'vite';

const CACHE_DIRECTORY_URL = new URL('../../.cache/worklets/', import.meta.url);
const JSX_LIBRARY_PATTERN =
  /node_modules\/(expo-checkbox|react-native-(actions-sheet|reanimated|scalable-image))\//;
const WORKLET_LIBRARY_PATTERN =
  /node_modules\/(react-native-(actions-sheet|gesture-handler|keyboard-controller|reanimated|worklets)|reanimated-color-picker)\//;
const WORKLET_CODE_PATTERN =
  /['"]worklet['"]|use(Animated|Derived|Frame)\w+\(|use\w+Gesture\(|Gesture\.\w+\(|runOnUI/;

async function transformWorklets(code, filename) {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: {plugins: ['jsx']},
    plugins: [
      [
        'react-native-worklets/plugin',
        {omitNativeOnlyData: true, disableSourceMaps: true},
      ],
    ],
  });
  return result.code;
}

/** Babel is most of a build's time, so its output is cached by content. */
async function transformWorkletsWithCache(code, filename) {
  const cacheUrl = new URL(hash('sha1', filename + code), CACHE_DIRECTORY_URL);
  if (!existsSync(cacheUrl)) {
    writeFileSync(cacheUrl, await transformWorklets(code, filename));
  }
  return readFileSync(cacheUrl, 'utf8');
}

/** Vite would give a module object, which Image does not accept as a source. */
function inlineRequiredImages(code, filename) {
  return code.replace(/require\('(\.[^']+\.png)'\)/g, (match, relativePath) => {
    const imagePath = path.resolve(path.dirname(filename), relativePath);
    return `'data:image/png;base64,${readFileSync(imagePath, 'base64')}'`;
  });
}

export function createReactNativePlugin() {
  mkdirSync(CACHE_DIRECTORY_URL, {recursive: true});
  return {
    name: 'react-native',
    enforce: 'pre',
    transform: {
      filter: {
        id: [
          /^(?!.*node_modules).*\.js$/,
          JSX_LIBRARY_PATTERN,
          WORKLET_LIBRARY_PATTERN,
        ],
      },
      async handler(source, id) {
        if (!id.endsWith('.js') || id.startsWith('\0')) {
          return null;
        }
        const code = WORKLET_CODE_PATTERN.test(source)
          ? await transformWorkletsWithCache(source, id)
          : source;
        return transformWithOxc(inlineRequiredImages(code, id), id, {
          lang: 'jsx',
          jsx: {runtime: 'automatic'},
        });
      },
    },
  };
}
