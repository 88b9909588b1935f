import Baseline from 'lucide-react-native/icons/baseline';
import Bold from 'lucide-react-native/icons/bold';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ClipboardType from 'lucide-react-native/icons/clipboard-type';
import Code from 'lucide-react-native/icons/code';
import Copy from 'lucide-react-native/icons/copy';
import Heading1 from 'lucide-react-native/icons/heading-1';
import Heading2 from 'lucide-react-native/icons/heading-2';
import Heading3 from 'lucide-react-native/icons/heading-3';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Minus from 'lucide-react-native/icons/minus';
import Quote from 'lucide-react-native/icons/quote';
import RemoveFormatting from 'lucide-react-native/icons/remove-formatting';
import Scissors from 'lucide-react-native/icons/scissors';
import SquareCode from 'lucide-react-native/icons/square-code';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import Table from 'lucide-react-native/icons/table';
import TextAlignCenter from 'lucide-react-native/icons/text-align-center';
import TextAlignEnd from 'lucide-react-native/icons/text-align-end';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import Underline from 'lucide-react-native/icons/underline';

/**
 * A tool opens a `panel`, makes a `request`, reads the clipboard with `paste`
 * options, or else runs the page command that has its name.
 */
export const TOOLS = {
  attach: {label: 'Attach', icon: CirclePlus, request: 'attach'},
  format: {label: 'Format', icon: CaseSensitive, panel: 'format'},
  bold: {label: 'Bold', icon: Bold},
  italic: {label: 'Italic', icon: Italic},
  underline: {label: 'Underline', icon: Underline},
  strike: {label: 'Strikethrough', icon: Strikethrough},
  textColor: {label: 'Text colour', icon: Baseline, panel: 'textColor'},
  highlight: {label: 'Highlight', icon: Highlighter, panel: 'highlight'},
  code: {label: 'Code', icon: Code},
  clearFormatting: {label: 'Clear formatting', icon: RemoveFormatting},
  heading1: {label: 'Heading 1', icon: Heading1},
  heading2: {label: 'Heading 2', icon: Heading2},
  heading3: {label: 'Heading 3', icon: Heading3},
  bulletList: {label: 'Bullet list', icon: List},
  orderedList: {label: 'Numbered list', icon: ListOrdered},
  taskList: {label: 'Check list', icon: ListChecks},
  outdent: {label: 'Outdent', icon: ListIndentDecrease},
  indent: {label: 'Indent', icon: ListIndentIncrease},
  alignLeft: {label: 'Align left', icon: TextAlignStart},
  alignCenter: {label: 'Align centre', icon: TextAlignCenter},
  alignRight: {label: 'Align right', icon: TextAlignEnd},
  quote: {label: 'Quote', icon: Quote},
  codeBlock: {label: 'Code block', icon: SquareCode},
  divider: {label: 'Divider', icon: Minus},
  link: {label: 'Link', icon: Link, request: 'editLink'},
  table: {label: 'Table', icon: Table},
  cut: {label: 'Cut', icon: Scissors},
  copy: {label: 'Copy', icon: Copy},
  paste: {label: 'Paste', icon: ClipboardPaste, paste: {isPlainText: false}},
  pastePlain: {
    label: 'Paste as plain text',
    icon: ClipboardType,
    paste: {isPlainText: true},
  },
};
