import {createHash} from 'node:crypto';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import Evernote from 'evernote';

const {EDAMErrorCode, EDAMUserException} = Evernote.Errors;
const {Limits} = Evernote;

const TITLE_PATTERN = new RegExp(Limits.EDAM_NOTE_TITLE_REGEX, 'u');
const TAG_PATTERN = new RegExp(Limits.EDAM_TAG_NAME_REGEX, 'u');

// A subset of the ENML DTD.
const ELEMENT_PATTERN =
  /^(en-(note|todo|media)|a|b|blockquote|br|code|div|em|h[1-6]|hr|i|li|[ou]l|p|pre|s|small|span|strong|table|tbody|thead|t[dhr]|u)$/;
const ATTRIBUTE_PATTERN =
  /^(style|href|start|colspan|rowspan|checked|type|hash)$/;
const CONTROL_CHARACTER_PATTERN = /[^\t\n\r -\ufffd]/;

export function computeMd5(data) {
  return createHash('md5').update(data).digest();
}

/** Returns whether `content` is ENML whose media are all among `resources`. */
export function isValidEnml(content, resources) {
  let xml;
  try {
    // xmldom warns about U+FFFD, which XML allows.
    xml = new DOMParser({onError: onWarningStopParsing}).parseFromString(
      content.replaceAll('\ufffd', ''),
      'text/xml',
    );
  } catch {
    return false;
  }
  const hashes = resources.map(({data}) =>
    computeMd5(data.body).toString('hex'),
  );
  const isValidElement = element =>
    ELEMENT_PATTERN.test(element.tagName) &&
    [...element.attributes].every(({name}) => ATTRIBUTE_PATTERN.test(name)) &&
    (element.tagName !== 'en-media' ||
      hashes.includes(element.getAttribute('hash')));
  return (
    !CONTROL_CHARACTER_PATTERN.test(content) &&
    xml.documentElement.tagName === 'en-note' &&
    [...xml.getElementsByTagName('*')].every(isValidElement)
  );
}

/** Throws the exception with which Evernote refuses `note`, if any. */
export function assertValidNote({title, content, resources, tagNames}) {
  function assertField(isValid, errorCode, parameter) {
    if (!isValid) {
      throw new EDAMUserException({errorCode, parameter});
    }
  }
  const {BAD_DATA_FORMAT, ENML_VALIDATION, LEN_TOO_LONG} = EDAMErrorCode;
  assertField(TITLE_PATTERN.test(title), BAD_DATA_FORMAT, 'Note.title');
  assertField(
    tagNames.every(name => TAG_PATTERN.test(name)),
    BAD_DATA_FORMAT,
    'Tag.name',
  );
  assertField(
    Buffer.byteLength(content) <= Limits.EDAM_NOTE_CONTENT_LEN_MAX,
    LEN_TOO_LONG,
    'Note.content',
  );
  assertField(isValidEnml(content, resources), ENML_VALIDATION, 'Note.content');
}
