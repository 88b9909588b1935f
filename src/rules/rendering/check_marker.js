import {formatBlock} from '../note_preview';

/** Returns "☐ " or "☑ " if `element` starts a checkable item, else ''. */
export function getCheckMarker(element) {
  const checked = element.parent.attribs?.['data-checked'];
  return checked && !element.prev
    ? formatBlock({text: '', checked: checked === 'true'})
    : '';
}
