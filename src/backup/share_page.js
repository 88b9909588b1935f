import escapeHtml from 'lodash/escape';
import {DARK_THEME, LIGHT_THEME} from '../theme/tokens';
import {formatSize} from '../utils/format_size';

function buildColorCss({canvas, ink, accent, onAccent}) {
  return `body { background: ${canvas}; color: ${ink} }
    a { background: ${accent}; color: ${onAccent} }`;
}

function buildPage(contentHtml) {
  return `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Tuckleaf backup</title>
<link rel="icon" href="data:,">
<style>
  body { max-width: 32rem; margin: 12vh auto; padding: 0 1rem; font: 1rem/1.5 system-ui }
  h1 { font-family: Georgia, serif }
  a { display: block; margin: .75rem 0; padding: .75rem 1rem; border-radius: .75rem; text-decoration: none }
  ${buildColorCss(LIGHT_THEME)}
  @media (prefers-color-scheme: dark) { ${buildColorCss(DARK_THEME)} }
</style>
<main><h1>Tuckleaf backup</h1>${contentHtml}</main>
</html>`;
}

export function buildDownloadPage(token, parts) {
  const links = parts.map(
    ({name, size}, index) =>
      `<a href="/${token}/${index + 1}" download><strong>Download ${escapeHtml(name)}</strong><br>${formatSize(size)}</a>`,
  );
  const advice =
    parts.length > 1
      ? `Download all ${parts.length} parts and keep them together.`
      : 'Keep this file somewhere safe.';
  return buildPage(
    `<p>${advice} Leave Wi-Fi share open on the phone until you have finished.</p>${links.join('')}`,
  );
}

export const NOT_FOUND_PAGE = buildPage(
  '<p>There is nothing here. Type the whole address that the phone shows.</p>',
);
