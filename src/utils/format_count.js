/** Returns, for example, "1 note" or "1,204 notes". */
export function formatCount(count, singular, plural = `${singular}s`) {
  const digits = String(count).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${digits} ${count === 1 ? singular : plural}`;
}
