import {writeFile} from 'node:fs/promises';
import {DOMParser} from '@xmldom/xmldom';

const DRAWABLE_DIRECTORY = 'android/app/src/main/res/drawable';
const SVG_SIZE = 96;

// A launcher shows only the middle two thirds of an adaptive icon.
const ADAPTIVE_FRAME = {sizeDp: 108, viewportSize: 148};

const toColoredPath = element => ({
  pathData: element.getAttribute('d'),
  ...(element.hasAttribute('stroke')
    ? {
        strokeColor: element.getAttribute('stroke'),
        strokeWidth: element.getAttribute('stroke-width'),
        strokeLineCap: 'round',
      }
    : {fillColor: element.getAttribute('fill')}),
});

function toTilePath(rect) {
  const radius = Number(rect.getAttribute('rx'));
  const side = SVG_SIZE - 2 * radius;
  const formatArc = (x, y) =>
    `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
  return {
    pathData:
      `M${radius} 0h${side}${formatArc(1, 1)}v${side}${formatArc(-1, 1)}` +
      `h-${side}${formatArc(-1, -1)}v-${side}${formatArc(1, -1)}z`,
    fillColor: rect.getAttribute('fill'),
  };
}

/** In one colour, only an outline distinguishes the leaf from the pocket. */
function toMonochromePaths([leaf, vein, pocket]) {
  const outlines = [leaf, vein].map(({pathData}) => ({
    pathData,
    strokeColor: '#FFFFFF',
    strokeWidth: 4.5,
    strokeLineCap: 'round',
    strokeLineJoin: 'round',
  }));
  return [...outlines, {...pocket, fillColor: '#FFFFFF'}];
}

function formatPath(attributes) {
  const lines = Object.entries(attributes).map(
    ([name, value]) => `\n      android:${name}="${value}"`,
  );
  return `    <path${lines.join('')} />`;
}

function writeDrawable(name, paths, {sizeDp, viewportSize}) {
  const offset = (viewportSize - SVG_SIZE) / 2;
  return writeFile(
    `${DRAWABLE_DIRECTORY}/${name}.xml`,
    `<!-- Generated from assets/icon.svg by npm run build:icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="${sizeDp}dp"
  android:height="${sizeDp}dp"
  android:viewportWidth="${viewportSize}"
  android:viewportHeight="${viewportSize}">
  <group android:translateX="${offset}" android:translateY="${offset}">
${paths.map(formatPath).join('\n')}
  </group>
</vector>
`,
  );
}

export async function writeAndroidIcons(svg) {
  const document = new DOMParser().parseFromString(svg, 'image/svg+xml');
  const tile = toTilePath(document.getElementsByTagName('rect')[0]);
  const paths = Array.from(
    document.getElementsByTagName('path'),
    toColoredPath,
  );
  const monochromePaths = toMonochromePaths(paths);
  await Promise.all([
    writeDrawable('ic_logo', [tile, ...paths], {
      sizeDp: 96,
      viewportSize: SVG_SIZE,
    }),
    writeDrawable('ic_launcher_foreground', paths, ADAPTIVE_FRAME),
    writeDrawable('ic_launcher_monochrome', monochromePaths, ADAPTIVE_FRAME),
    writeDrawable('ic_notification', monochromePaths, {
      sizeDp: 24,
      viewportSize: 76,
    }),
  ]);
}
