const ALLOWED_URL_PATTERN = /^(?:https?:\/\/|mailto:|tel:)[^\s\p{Cc}]+$/iu;

/** Links store and open only http, https, mailto and tel URLs. */
export function isAllowedUrl(url) {
  return ALLOWED_URL_PATTERN.test(url);
}
