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
