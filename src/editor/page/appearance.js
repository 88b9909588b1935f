export function setAppearance({css}) {
  document.getElementById('appearance').textContent = css;
}

export function addFontFace({family, base64, isBold, isItalic}) {
  const face = new FontFace(family, `url(data:font/ttf;base64,${base64})`, {
    weight: isBold ? '700' : '400',
    style: isItalic ? 'italic' : 'normal',
  });
  document.fonts.add(face);
  face.load();
}

/** The title has its own line height, so ruled lines start where it ends. */
export function alignPatternBelowTitle(editorElement) {
  const resizeObserver = new ResizeObserver(([{target}]) =>
    document.body.style.setProperty(
      'background-position-y',
      `${target.offsetHeight}px`,
    ),
  );
  function observeTitle() {
    resizeObserver.disconnect();
    resizeObserver.observe(editorElement.querySelector('header'));
  }
  new MutationObserver(observeTitle).observe(editorElement, {childList: true});
  observeTitle();
}
