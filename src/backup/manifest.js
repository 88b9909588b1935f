import sumBy from 'lodash/sumBy';
import * as v from 'valibot';
import {
  createIntegerSchema,
  FILE_URI_PATTERN,
  ID_SCHEMA,
  TIMESTAMP_SCHEMA,
} from '../rules/note_schema';
import {UserError} from '../rules/user_error';
import {
  decodeJson,
  FORMAT_NAME,
  FORMAT_VERSION,
  MAX_ZIP_BYTES,
} from './archive_format';
import {ARCHIVE_MESSAGES} from './archive_messages';

const RECORD_PATH_PATTERN = /^(library|notes\/\d{1,9})\.json$/;
const HEX_SCHEMA = v.pipe(v.string(), v.regex(/^([\da-f]{2}){16,64}$/));
const PART_NUMBER_SCHEMA = createIntegerSchema(1, Number.MAX_SAFE_INTEGER);

const MANIFEST_SCHEMA = v.pipe(
  v.object({
    version: v.literal(FORMAT_VERSION),
    archiveId: ID_SCHEMA,
    createdAt: TIMESTAMP_SCHEMA,
    partNumber: PART_NUMBER_SCHEMA,
    partCount: PART_NUMBER_SCHEMA,
    encryption: v.nullable(v.object({salt: HEX_SCHEMA, keyCheck: HEX_SCHEMA})),
    entries: v.array(
      v.object({
        path: v.string(),
        size: createIntegerSchema(0, Number.MAX_SAFE_INTEGER),
        sha256: HEX_SCHEMA,
      }),
    ),
  }),
  v.check(({partNumber, partCount}) => partNumber <= partCount),
);

export function parseManifest(bytes, zipName) {
  const json = decodeJson(bytes);
  if (json !== undefined && json?.format !== FORMAT_NAME) {
    throw new UserError(ARCHIVE_MESSAGES.foreignZip(zipName));
  }
  if (json?.version > FORMAT_VERSION) {
    throw new UserError(ARCHIVE_MESSAGES.newerFormat(zipName));
  }
  const {success, output: manifest} = v.safeParse(MANIFEST_SCHEMA, json);
  if (!success) {
    throw new UserError(ARCHIVE_MESSAGES.invalidManifest(zipName));
  }
  const hasOnlyKnownPaths = manifest.entries.every(
    ({path}) => RECORD_PATH_PATTERN.test(path) || FILE_URI_PATTERN.test(path),
  );
  if (!hasOnlyKnownPaths) {
    throw new UserError(ARCHIVE_MESSAGES.unsafePath(zipName));
  }
  if (sumBy(manifest.entries, 'size') > MAX_ZIP_BYTES) {
    throw new UserError(ARCHIVE_MESSAGES.tooLarge(zipName));
  }
  return manifest;
}
