const urlsByPath = import.meta.glob('../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
  query: '?url',
});

/** Font file URLs, by file name. */
export const FONT_URLS = Object.fromEntries(
  Object.entries(urlsByPath).map(([path, url]) => [
    path.split('/').at(-1),
    url,
  ]),
);

/** The browser downloads a registered font only when text uses it. */
export function registerFonts() {
  for (const [fileName, url] of Object.entries(FONT_URLS)) {
    const name = fileName.replace('.ttf', '');
    document.fonts.add(new FontFace(name, `url(${url})`, {display: 'swap'}));
  }
}
