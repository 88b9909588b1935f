// JSON values that belong to a library rather than to the device.

export async function getMetadata(db, key) {
  const row = await db.queryFirst('SELECT value FROM metadata WHERE key = ?', [
    key,
  ]);
  return row && JSON.parse(row.value);
}

/** Returns the statement that stores `value`, or deletes `key` if it is null. */
export function buildMetadataWrite(key, value) {
  if (value === null) {
    return ['DELETE FROM metadata WHERE key = ?', [key]];
  }
  return ['REPLACE INTO metadata VALUES (?, ?)', [key, JSON.stringify(value)]];
}
