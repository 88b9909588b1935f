import differenceBy from 'lodash/differenceBy';
import pick from 'lodash/pick';
import {NOTE_CONTENT_SCHEMA} from './note_schema';

const MERGED_FIELDS = [
  ...Object.keys(NOTE_CONTENT_SCHEMA.entries),
  'nextNoteId',
  'updatedAt',
];

function hasSameText(first, second) {
  return first.title === second.title && first.bodyHtml === second.bodyHtml;
}

function listNewVersions(local, incoming, [newer, older]) {
  const versions = differenceBy(incoming.versions, local.versions, 'id');
  const isOlderTextKept = [newer, ...local.versions, ...versions].some(
    version => hasSameText(version, older),
  );
  // Dated now, because the limit on versions deletes the oldest first.
  const olderVersion = {
    ...pick(older, 'title', 'bodyHtml'),
    createdAt: Date.now(),
  };
  return isOlderTextKept ? versions : [...versions, olderVersion];
}

/**
 * Returns the changes that merge the record `incoming` into `local`; its
 * `attachments` and `newVersions` are additions. A note never changes folder.
 */
export function planNoteMerge(local, incoming) {
  const isIncomingNewer = incoming.updatedAt > local.updatedAt;
  const newestFirst = isIncomingNewer ? [incoming, local] : [local, incoming];
  return {
    updatedAt: local.updatedAt,
    ...(isIncomingNewer && pick(incoming, MERGED_FIELDS)),
    ...(!incoming.deleted && {deleted: false, deletedAt: null}),
    attachments: differenceBy(incoming.attachments, local.attachments, 'id'),
    newVersions: listNewVersions(local, incoming, newestFirst),
  };
}
