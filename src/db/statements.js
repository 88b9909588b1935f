// Table and column names come from constants in this directory, never from
// user input; values are always bound.

export function buildInsert(tableName, row) {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  return [
    `INSERT INTO ${tableName} (${columns}) VALUES (${placeholders})`,
    Object.values(row),
  ];
}

export function buildUpdate(tableName, id, changes) {
  const assignments = Object.keys(changes).map(column => `${column} = ?`);
  return [
    `UPDATE ${tableName} SET ${assignments} WHERE id = ?`,
    [...Object.values(changes), id],
  ];
}

/** Returns the properties of `source` that are in `columns` and are defined. */
export function pickColumns(source, columns) {
  const row = {};
  for (const column of columns) {
    if (source[column] !== undefined) {
      row[column] = source[column];
    }
  }
  return row;
}

export function buildJsonObject(columns) {
  return `json_object(${columns.map(column => `'${column}', ${column}`)})`;
}
