/** Lists the names of the tags that start with `prefix`, most used first. */
export async function listTags(db, prefix = '') {
  const rows = await db.query(
    `SELECT name FROM visible_tags WHERE instr(name, ?) = 1
     GROUP BY name ORDER BY sum(noteCount) DESC, name`,
    [prefix],
  );
  return rows.map(row => row.name);
}
