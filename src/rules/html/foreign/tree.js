// Parses foreign HTML. A node is a string or `{name, attributes, style, children}`.
import {Parser} from 'htmlparser2';
import {MAX_BODY_DEPTH} from '../../limits';
import {UserError} from '../../user_error';
import {BODY_TOO_DEEP_MESSAGE} from '../note_grammar';

// Most of a web page's nesting is wrappers, which the conversion removes.
const MAX_SOURCE_DEPTH = 5 * MAX_BODY_DEPTH;

const IGNORED_TAGS = new Set([
  'audio',
  'canvas',
  'iframe',
  'noembed',
  'noframes',
  'noscript',
  'object',
  'script',
  'select',
  'style',
  'svg',
  'template',
  'title',
  'video',
  'xml',
]);

function parseDeclarations(css = '') {
  return Object.fromEntries(
    css
      .toLowerCase()
      .replaceAll('!important', '')
      .split(';')
      .map(declaration => declaration.split(':', 2).map(part => part.trim())),
  );
}

/** Apple Notes and Excel put emphasis in `tag.class` and `.class` rules. */
function addClassRules(classRules, css) {
  for (const rule of css.replace('<!--', '').split('}')) {
    const [selectors, declarations] = rule.split('{');
    const style = parseDeclarations(declarations);
    selectors
      .split(',')
      .forEach(selector => classRules.set(selector.trim(), style));
  }
}

function computeStyle(classRules, name, attributes) {
  const style = {};
  for (const className of attributes.class?.split(' ') ?? []) {
    Object.assign(
      style,
      classRules.get(`.${className}`),
      classRules.get(`${name}.${className}`),
    );
  }
  return Object.assign(style, parseDeclarations(attributes.style));
}

function isRendered({name, attributes, style}) {
  return (
    !IGNORED_TAGS.has(name) &&
    !('hidden' in attributes) &&
    style.display !== 'none'
  );
}

/** Google Docs marks all text as preformatted, but breaks lines only by <br>. */
function removeGoogleDocsIndentation(html) {
  return html.includes('id="docs-internal-guid-')
    ? html.replace(/\n( +$|\t*)/gm, '')
    : html;
}

export function parseTree(html) {
  const root = {children: []};
  const stack = [root];
  const classRules = new Map();
  const parser = new Parser({
    onopentag(name, attributes) {
      if (stack.length > MAX_SOURCE_DEPTH) {
        throw new UserError(BODY_TOO_DEEP_MESSAGE);
      }
      const style = computeStyle(classRules, name, attributes);
      const element = {name, attributes, style, children: []};
      if (isRendered(element)) {
        stack.at(-1).children.push(element);
      }
      stack.push(element);
    },
    ontext(text) {
      // The parser reports each entity as a separate piece of text.
      const {children} = stack.at(-1);
      children.push(isText(children.at(-1)) ? children.pop() + text : text);
    },
    onclosetag(name) {
      // A tag that the end of the input cuts off is closed but never opened.
      const element = name === stack.at(-1).name ? stack.pop() : null;
      if (element?.name === 'style') {
        addClassRules(classRules, element.children.join(''));
      }
    },
  });
  parser.end(
    removeGoogleDocsIndentation(
      html.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n'),
    ),
  );
  return root;
}

export function isText(node) {
  return typeof node === 'string';
}

/** Returns the outermost descendants that satisfy `predicate`. */
export function findElements(element, predicate) {
  return element.children
    .filter(child => !isText(child))
    .flatMap(child =>
      predicate(child) ? [child] : findElements(child, predicate),
    );
}

export function getText(node) {
  return isText(node) ? node : node.children.map(getText).join('');
}
