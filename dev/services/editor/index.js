import {clipboard} from './clipboard';
import {EditorHost} from './editor_host';

export function createEditorServices() {
  return {clipboard, EditorHost};
}
