// In note HTML, ">" occurs only at the end of a tag.
const CONTENT_PATTERN = /<(img|table)\b|>\s*[^<\s]/;

/** Returns whether a note has no text, picture or table. */
export function isBlankNote({title, bodyHtml}) {
  return title.trim() === '' && !CONTENT_PATTERN.test(bodyHtml);
}
