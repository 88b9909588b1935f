const OBJECT_URL_LIFETIME_MS = 60000;

/** Opens a file input with `properties`. Resolves to [] if it is cancelled. */
export function chooseFiles(properties) {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', ...properties});
  return new Promise(resolve => {
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export function downloadBlob(fileName, blob) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), {
    href,
    download: fileName,
  }).click();
  setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
}
