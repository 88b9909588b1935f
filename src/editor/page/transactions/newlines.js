/**
 * Joining a code block to other text leaves "\n" where note HTML has none. It
 * becomes a line break, or a space in the title.
 */
export function replaceNewlines(tr) {
  const range = tr.changedRange();
  if (!range) {
    return;
  }
  const {schema} = tr.doc.type;
  const {hardBreak} = schema.nodes;
  const $to = tr.doc.resolve(range.to);
  const to = $to.parent.isTextblock ? $to.end() : $to.pos;
  const replacements = [];
  tr.doc.nodesBetween(range.from, to, (node, position, parent) => {
    if (node.isText && parent.type.name !== 'codeBlock') {
      for (const {index} of node.text.matchAll(/\n/g)) {
        const isTitle = parent.type.name === 'title';
        const replacement = isTitle ? schema.text(' ') : hardBreak.create();
        replacements.push([position + index, replacement]);
      }
    }
  });
  for (const [position, replacement] of replacements) {
    tr.replaceWith(position, position + 1, replacement);
  }
}
