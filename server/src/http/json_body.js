import express from 'express';
import {MAX_JSON_SYNTAX_BYTES, MAX_SMALL_REQUEST_BYTES} from '../limits.js';
import {createTooLargeError, HttpError} from './errors.js';

const QUOTE = '"'.charCodeAt(0);
const BACKSLASH = '\\'.charCodeAt(0);

/** Counts the bytes of UTF-8 JSON that are outside its strings. */
function countSyntaxBytes(bytes) {
  let byteCount = 0;
  let isInString = false;
  for (let index = 0; index < bytes.length; index++) {
    if (bytes[index] === QUOTE) {
      isInString = !isInString;
    } else if (!isInString) {
      byteCount += 1;
    } else if (bytes[index] === BACKSLASH) {
      index += 1;
    }
  }
  return byteCount;
}

/** JSON.parse is fast on long strings, but takes seconds on millions of values. */
function verifyBody(request, response, bytes, charset) {
  if (charset !== 'utf-8') {
    throw new HttpError(415, 'invalid_request', 'The request must be UTF-8.');
  }
  if (countSyntaxBytes(bytes) > MAX_JSON_SYNTAX_BYTES) {
    throw createTooLargeError();
  }
}

/** Returns middleware that sets `request.body`, or responds with a 4xx. */
export function parseJsonBody(maxBytes = MAX_SMALL_REQUEST_BYTES) {
  return express.json({limit: maxBytes, verify: verifyBody});
}
