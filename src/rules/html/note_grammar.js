// The one list of tags and attributes that a note's body may contain.
import {MAX_BODY_DEPTH} from '../limits';
import {isAllowedUrl} from '../link_urls';
import {UserError} from '../user_error';

export const BODY_TOO_DEEP_MESSAGE = `That is nested too deeply. One note holds up to ${MAX_BODY_DEPTH} levels.`;

const MARKS = ['a', 'strong', 'em', 'u', 's', 'code', 'span', 'mark'];
const INLINE = ['text', 'br', ...MARKS];
const NESTED_BLOCKS = ['p', 'ul', 'ol', 'taskList'];
const BLOCKS = [...NESTED_BLOCKS, 'h1', 'h2', 'h3', 'blockquote', 'pre', 'hr'];

const NO_ATTRIBUTES = /^$/;
const TEXT_BLOCK = {
  attributes: /^( style="text-align: (center|right);")?$/,
  children: INLINE,
  canBeEmpty: true,
};
const MARK = {children: INLINE};
const COLOR_MARK = {attributes: /^ data-color="[a-z]+"$/, children: INLINE};

const RULES = {
  body: {children: [...BLOCKS, 'table', 'img']},
  p: TEXT_BLOCK,
  h1: TEXT_BLOCK,
  h2: TEXT_BLOCK,
  h3: TEXT_BLOCK,
  blockquote: {children: BLOCKS},
  pre: {children: ['codeBlock']},
  codeBlock: {children: ['text', 'multilineText'], canBeEmpty: true},
  ul: {children: ['li']},
  ol: {attributes: /^( start="\d+")?$/, children: ['li']},
  li: {children: NESTED_BLOCKS, firstChild: 'p'},
  taskList: {attributes: /^ data-type="taskList"$/, children: ['taskItem']},
  taskItem: {
    attributes: /^ data-checked="(true|false)"$/,
    children: NESTED_BLOCKS,
    firstChild: 'p',
  },
  table: {children: ['tbody']},
  tbody: {children: ['tr']},
  tr: {children: ['td', 'th']},
  td: {children: NESTED_BLOCKS},
  th: {children: NESTED_BLOCKS},
  hr: {},
  br: {},
  img: {attributes: /^ data-attachment-id="([\w-]+)"$/},
  a: {attributes: /^ href="([^"]+)"$/, children: INLINE},
  strong: MARK,
  em: MARK,
  u: MARK,
  s: MARK,
  code: MARK,
  span: COLOR_MARK,
  mark: COLOR_MARK,
};

const TOKEN_PATTERN = /<(\/?)([a-z][a-z1-3]*)( [^<>]*)?>|([^<>]+)|[<>]/g;
const INVALID_CHARACTER_PATTERN = /[^\P{Cc}\t\n]|&(?!(amp|lt|gt|quot|nbsp);)/u;

function getRuleName(tagName, attributes, parent) {
  if (tagName === 'code' && parent.tagName === 'pre') {
    return 'codeBlock';
  }
  if (tagName === 'ul' && attributes) {
    return 'taskList';
  }
  return tagName === 'li' && attributes ? 'taskItem' : tagName;
}

/** Consumes tokens in order. Each method returns false for an invalid one. */
class GrammarChecker {
  #stack = [{rule: RULES.body, isEmpty: true}];
  #unusedAttachmentIds;

  constructor(attachmentIds) {
    this.#unusedAttachmentIds = new Set(attachmentIds);
  }

  get isComplete() {
    return this.#stack.length === 1;
  }

  addChild(ruleName) {
    const parent = this.#stack.at(-1);
    const {children, firstChild = ruleName} = parent.rule;
    const isInOrder = !parent.isEmpty || firstChild === ruleName;
    parent.isEmpty = false;
    return isInOrder && children.includes(ruleName);
  }

  openTag(tagName, attributes) {
    const ruleName = getRuleName(tagName, attributes, this.#stack.at(-1));
    if (!this.addChild(ruleName)) {
      return false;
    }
    const rule = RULES[ruleName];
    const match = attributes.match(rule.attributes ?? NO_ATTRIBUTES);
    if (!match || (tagName === 'a' && !isAllowedUrl(match[1]))) {
      return false;
    }
    if (!rule.children) {
      return tagName !== 'img' || this.#unusedAttachmentIds.delete(match[1]);
    }
    const isMark = MARKS.includes(tagName);
    if (isMark && this.#stack.some(entry => entry.tagName === tagName)) {
      return false;
    }
    if (!isMark && this.#stack.length > MAX_BODY_DEPTH) {
      throw new UserError(BODY_TOO_DEEP_MESSAGE);
    }
    this.#stack.push({tagName, rule, isEmpty: true});
    return true;
  }

  closeTag(tagName) {
    const element = this.#stack.pop();
    return (
      element.tagName === tagName &&
      (!element.isEmpty || Boolean(element.rule.canBeEmpty))
    );
  }

  addToken([, slash, tagName, attributes = '', text]) {
    if (text) {
      return this.addChild(text.includes('\n') ? 'multilineText' : 'text');
    }
    return slash
      ? !attributes && this.closeTag(tagName)
      : this.openTag(tagName, attributes);
  }
}

/**
 * Returns whether `html` is already note HTML whose pictures are distinct
 * members of `attachmentIds`. Throws a UserError past MAX_BODY_DEPTH.
 */
export function isNoteHtml(html, attachmentIds = []) {
  if (INVALID_CHARACTER_PATTERN.test(html)) {
    return false;
  }
  const checker = new GrammarChecker(attachmentIds);
  for (const token of html.matchAll(TOKEN_PATTERN)) {
    if (!checker.addToken(token)) {
      return false;
    }
  }
  return checker.isComplete;
}
