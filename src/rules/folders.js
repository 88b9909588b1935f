// A fixed id lets the folder be renamed and keeps a merge from duplicating it.
export const QUICK_MEMOS_FOLDER = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Quick Memos',
  color: '#F0D23C',
  icon: 'sticky-note',
};

export const VIEW_LABELS = {
  thumbnail: 'Thumbnail',
  list: 'List',
  todo: 'To-do',
  diary: 'Diary',
  photo: 'Photo',
};

export const SORT_LABELS = {
  name: 'Name',
  created: 'Created',
  modified: 'Modified',
  due: 'Due date',
  priority: 'Priority',
  manual: 'Manual',
};

const DEFAULT_SORTS = {todo: 'manual', diary: 'created'};

/** Until the user chooses a sort, each view uses the one that suits it. */
export function getEffectiveSort({view, sort}) {
  return sort ?? DEFAULT_SORTS[view] ?? 'modified';
}
