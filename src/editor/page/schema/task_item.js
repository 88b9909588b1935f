import {TaskItem} from '@tiptap/extension-list';
import {
  moveItem,
  shiftCurrentItem,
  toggleCurrentItem,
  toggleItem,
} from '../checklist';
import {startItemDrag} from '../item_drag';
import {ITEM_CONTENT} from './blocks';

function createControl(className, role) {
  const control = document.createElement('span');
  control.className = className;
  control.setAttribute('contenteditable', 'false');
  control.setAttribute('role', role);
  // A tick or a drag must neither move the caret nor raise the keyboard.
  control.addEventListener('mousedown', event => event.preventDefault());
  return control;
}

function createItemView({editor, node, getPos}) {
  const dom = document.createElement('li');
  const contentDOM = document.createElement('div');
  const checkbox = createControl('checkbox', 'checkbox');
  const handle = createControl('handle', 'button');
  dom.dir = 'auto';
  dom.append(checkbox, contentDOM, handle);

  checkbox.addEventListener('click', () =>
    editor.commands.command(toggleItem(getPos())),
  );
  handle.addEventListener('pointerdown', event =>
    startItemDrag(event, dom, targetIndex =>
      editor.commands.command(moveItem(getPos(), targetIndex)),
    ),
  );

  function update(item) {
    if (item.type !== node.type) {
      return false;
    }
    const label = item.firstChild.textContent || 'Empty item';
    dom.dataset.checked = item.attrs.checked;
    checkbox.setAttribute('aria-checked', item.attrs.checked);
    checkbox.setAttribute('aria-label', label);
    handle.setAttribute('aria-label', `Reorder ${label}`);
    return true;
  }
  update(node);

  return {
    dom,
    contentDOM,
    update,
    stopEvent: ({target}) => target === checkbox || target === handle,
    ignoreMutation: ({type}) => type === 'attributes',
  };
}

export const NoteTaskItem = TaskItem.extend({
  content: ITEM_CONTENT,
  parseHTML: () => [{tag: 'li[data-checked]', priority: 51}],
  renderHTML: ({node}) => [
    'li',
    {'data-checked': String(node.attrs.checked)},
    0,
  ],
  addNodeView: () => createItemView,
  addKeyboardShortcuts() {
    const bind = command => () => this.editor.commands.command(command);
    return {
      ...this.parent(),
      'Alt-ArrowUp': bind(shiftCurrentItem(-1)),
      'Alt-ArrowDown': bind(shiftCurrentItem(1)),
      'Mod-Enter': bind(toggleCurrentItem),
    };
  },
}).configure({nested: true});
