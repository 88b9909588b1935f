import {listNoteRecords, listNoteSizes} from '../db/archive_records';
import {BYTES_PER_MEGABYTE} from '../rules/limits';
import {groupBySize} from '../utils/group_by_size';

const CHUNK_LIMITS = {maxSize: 2 * BYTES_PER_MEGABYTE, maxCount: 500};

/**
 * Calls `visitChunk(records, chunkIndex)` for the unlocked notes of `db`, or of
 * one folder, a bounded number at a time. Returns the number of chunks.
 */
export async function forEachNoteChunk(db, {folderId, onProgress}, visitChunk) {
  const notes = (await listNoteSizes(db)).filter(
    note => !folderId || note.folderId === folderId,
  );
  const chunks = groupBySize(notes, CHUNK_LIMITS);
  for (const [chunkIndex, chunk] of chunks.entries()) {
    const noteIds = chunk.map(note => note.id);
    await visitChunk(await listNoteRecords(db, noteIds), chunkIndex);
    onProgress((chunkIndex + 1) / chunks.length);
  }
  return chunks.length;
}
