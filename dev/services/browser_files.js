import {createElement} from './dom';

const OBJECT_URL_LIFETIME_MS = 60000;

/** Opens a file input with `properties`. Resolves to [] if it is cancelled. */
export function chooseFiles(properties) {
  const input = createElement('input', {type: 'file', ...properties});
  return new Promise(resolve => {
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export function downloadBlob(fileName, blob) {
  const href = URL.createObjectURL(blob);
  createElement('a', {
    href,
    download: fileName,
  }).click();
  setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
}
