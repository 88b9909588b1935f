export const NOTE_TYPE_LABELS = {
  memo: 'Memo',
  todo: 'To-do list',
  checklist: 'Checklist',
  shopping: 'Shopping list',
  diary: 'Diary',
  anniversary: 'Anniversary',
  quick: 'Quick Memo',
};

export const PRIORITY_LABELS = ['None', 'Low', 'Medium', 'High'];

export function isTodo(note) {
  return note.type === 'todo' || note.dueAt !== null;
}

/** Returns the fields that a note of `type` starts with, dated `wallDate`. */
export function buildTypeFields(type, wallDate) {
  const [, month, day] = wallDate.split('-').map(Number);
  return {
    type,
    diary:
      type === 'diary' ? {date: wallDate, mood: null, weather: null} : null,
    anniversary:
      type === 'anniversary'
        ? {month, day, isLunar: false, isLeapMonth: false, remindDaysBefore: 0}
        : null,
  };
}
