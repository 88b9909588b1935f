// The expressions match the sort indexes of schema/notes.js.
const SORTS = {
  name: {keys: ['sortName'], isDescending: false},
  created: {keys: ['createdAt'], isDescending: true},
  modified: {keys: ['updatedAt'], isDescending: true},
  due: {
    // Undated notes come last in both directions.
    keys: ["coalesce(deadline, '~')", 'createdAt'],
    reversedKeys: ["coalesce(deadline, '')", 'createdAt'],
    isDescending: false,
  },
  priority: {keys: ['priority', 'createdAt'], isDescending: true},
  manual: {keys: ['position'], isDescending: false},
};

/** Returns a total order as `{keys, isDescending}`; keys are SQL expressions. */
export function getNoteOrder({sort, sortReversed = false}) {
  const {keys, reversedKeys = keys, isDescending} = SORTS[sort];
  return {
    keys: [...(sortReversed ? reversedKeys : keys), 'serial'],
    isDescending: isDescending !== sortReversed,
  };
}

export function buildOrderBy({keys, isDescending}) {
  return keys.map(key => `${key} ${isDescending ? 'DESC' : 'ASC'}`).join(', ');
}
