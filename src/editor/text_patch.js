// The page reports each edit at once as a patch, so the app always has the
// latest text without a large note crossing the bridge on every key.

export function createPatch(oldText, newText) {
  const maxLength = Math.min(oldText.length, newText.length);
  let prefixLength = 0;
  while (
    prefixLength < maxLength &&
    oldText.charCodeAt(prefixLength) === newText.charCodeAt(prefixLength)
  ) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxLength &&
    oldText.charCodeAt(oldText.length - 1 - suffixLength) ===
      newText.charCodeAt(newText.length - 1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  const text = newText.slice(prefixLength, newText.length - suffixLength);
  return {prefixLength, suffixLength, text};
}

export function applyPatch(oldText, {prefixLength, suffixLength, text}) {
  const suffix = oldText.slice(oldText.length - suffixLength);
  return oldText.slice(0, prefixLength) + text + suffix;
}

/** Returns whether `patch` gives the same result for any old text. */
export function isFullReplacement({prefixLength, suffixLength}) {
  return prefixLength === 0 && suffixLength === 0;
}
