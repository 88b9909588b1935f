import kebabCase from 'lodash/kebabCase';
import {getPatternTile} from './background';

function serializePath(attributes) {
  const pairs = Object.entries(attributes).map(
    ([name, value]) => `${kebabCase(name)}="${value}"`,
  );
  return `<path ${pairs.join(' ')}/>`;
}

/**
 * Returns the CSS `background` value that repeats the pattern, with the first
 * line of text starting at `lineOffset`. The fill is drawn behind the page.
 */
export function buildBackgroundCss(background, {lineHeight, lineOffset = 0}) {
  const tile = getPatternTile(background, lineHeight);
  if (!tile) {
    return 'none';
  }
  const paths = tile.paths.map(serializePath).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${tile.width}" height="${tile.height}">${paths}</svg>`;
  return `url("data:image/svg+xml,${encodeURIComponent(svg)}") 0 ${lineOffset}px`;
}
