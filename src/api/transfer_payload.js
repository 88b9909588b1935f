// A transfer's payloadJson is `{version, note, files}`, where `files` holds the
// base64 of each picture file by its URI.
import {Buffer} from 'buffer';
import pick from 'lodash/pick';
import * as v from 'valibot';
import {listBodyAttachments} from '../rules/attachments';
import {cleanHtml} from '../rules/html/clean_html';
import {MAX_TRANSFER_BYTES} from '../rules/limits';
import {NOTE_CONTENT_SCHEMA} from '../rules/note_schema';
import {listFileUris} from '../rules/record_files';
import {UserError} from '../rules/user_error';
import {getPhotoFileUri} from '../theme/backgrounds/photo';
import {formatSize} from '../utils/format_size';

const PAYLOAD_VERSION = 1;
const MAX_TAG_COUNT = 1000;

// The PNG and JPEG signatures, in base64.
const IMAGE_SIGNATURES = {png: 'iVBORw0KGg', jpg: '/9j/'};

const ENVELOPE_SCHEMA = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({version: v.number()}),
);

const CONTENT_SCHEMA = v.object({
  note: v.pipe(
    NOTE_CONTENT_SCHEMA,
    v.check(note => note.tags.length <= MAX_TAG_COUNT),
  ),
  files: v.record(v.string(), v.string()),
});

const IMAGE_FILE_SCHEMA = v.union(
  Object.entries(IMAGE_SIGNATURES).map(([extension, signature]) =>
    v.pipe(
      v.string(),
      v.startsWith(signature),
      v.transform(text => ({extension, bytes: Buffer.from(text, 'base64')})),
    ),
  ),
);

/** Leaves out deleted pictures that Undo keeps, and a photo background. */
function selectContent(note) {
  return {
    ...pick(note, Object.keys(NOTE_CONTENT_SCHEMA.entries)),
    themeId: getPhotoFileUri(note.themeId) ? null : note.themeId,
    attachments: listBodyAttachments(note),
  };
}

function serializePayload(note, files) {
  return JSON.stringify({version: PAYLOAD_VERSION, note, files});
}

/** Returns the size of buildPayload's result, and throws if it is too large. */
export async function measurePayload(record, pictureFiles) {
  const note = selectContent(record);
  const fileUris = listFileUris(note);
  const emptyFiles = Object.fromEntries(fileUris.map(fileUri => [fileUri, '']));
  const byteCount =
    Buffer.byteLength(serializePayload(note, emptyFiles)) +
    (await pictureFiles.getEncodedSize(fileUris));
  if (byteCount > MAX_TRANSFER_BYTES) {
    throw new UserError(
      `A transfer holds up to 10 MB. With its pictures, this note comes to ${formatSize(byteCount)}.`,
    );
  }
  return byteCount;
}

export async function buildPayload(record, pictureFiles) {
  await measurePayload(record, pictureFiles);
  const note = selectContent(record);
  return serializePayload(
    note,
    await pictureFiles.readEncoded(listFileUris(note)),
  );
}

function parseReceived(schema, input) {
  const {success, output} = v.safeParse(schema, input, {abortEarly: true});
  if (!success) {
    throw new UserError('This note is damaged and cannot be imported.');
  }
  return output;
}

/**
 * Validates and cleans another user's payload. Returns `{note, images}`, where
 * each image is `{fileUri, extension, bytes}`.
 */
export function parsePayload(payloadJson) {
  const envelope = parseReceived(ENVELOPE_SCHEMA, payloadJson);
  if (envelope.version > PAYLOAD_VERSION) {
    throw new UserError(
      'This note is from a newer Tuckleaf. Update the app to import it.',
    );
  }
  const {note: receivedNote, files} = parseReceived(CONTENT_SCHEMA, envelope);
  const attachmentIds = receivedNote.attachments.map(({id}) => id);
  const note = selectContent({
    ...receivedNote,
    bodyHtml: cleanHtml(receivedNote.bodyHtml, {attachmentIds}),
  });
  const images = listFileUris(note).map(fileUri => ({
    fileUri,
    ...parseReceived(IMAGE_FILE_SCHEMA, files[fileUri]),
  }));
  return {note, images};
}
