/** Calls `fetchPage({after, limit})` until it ends, and returns all rows. */
export async function collectPages(fetchPage, limit) {
  const rows = [];
  let page;
  do {
    page = await fetchPage({after: rows.at(-1), limit});
    rows.push(...page);
  } while (page.length === limit);
  return rows;
}
