/*
 * The custom properties come from src/editor/appearance_css.js. Every block's
 * height is a multiple of --line-height, so that text stays on ruled paper.
 */
html {
  --content-width: calc(min(100vw, var(--column-width)) - 2 * var(--margin));
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
  scrollbar-width: thin;
}

body {
  margin: 0;
  background: var(--pattern);
  color: var(--ink, transparent);
  font: var(--font-size) / var(--line-height) var(--font-family);
}

* {
  box-sizing: border-box;
}

body .tiptap {
  max-width: var(--column-width);
  min-height: 100vh;
  margin: 0 auto;
  padding: 0 var(--margin) calc(2 * var(--line-height));
  outline: none;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.tiptap .ProseMirror-gapcursor::after {
  border-color: var(--ink);
}

header,
h1,
h2,
h3,
p {
  margin: 0;
  unicode-bidi: plaintext;
}

header,
h1,
h2,
h3 {
  font-weight: 700;
}

header {
  padding: 4px 0;
  background: var(--mask-color);
  box-shadow: 0 0 0 100vw var(--mask-color);
  clip-path: inset(0 -100vw);
  font-size: var(--title-font-size);
  line-height: var(--title-line-height);
}

/* The placeholders. ProseMirror puts a lone <br> in an empty line. */
header:has(> br:only-child)::before,
header + p:last-child:has(> .ProseMirror-trailingBreak:only-child)::before {
  display: block;
  height: 0;
  color: var(--muted-ink);
  content: 'Start writing';
  opacity: 0.85;
  pointer-events: none;
}

header:has(> br:only-child)::before {
  content: 'Title';
}

a {
  color: var(--link-ink);
  text-underline-offset: 0.15em;
}

mark {
  border-radius: 3px;
  background: none;
  color: inherit;
}

code {
  border-radius: 4px;
  background: var(--fill);
  font-family: ui-monospace, Menlo, monospace;
  font-size: var(--code-font-size);
  line-height: 1;
}

pre {
  margin: 0;
  padding: calc(var(--line-height) / 2) 12px;
  border-radius: 8px;
  background: var(--code-block-color);
  font: inherit;
}

pre code {
  background: none;
}

blockquote {
  margin: 0;
  padding-left: 13px;
  border-left: 3px solid var(--muted-ink);
}

hr {
  height: var(--line-height);
  margin: 0;
  border: 0;
  background: linear-gradient(var(--border), var(--border)) center / 100% 2px
    no-repeat;
}

ul,
ol {
  margin: 0;
  padding: 0;
}

/* Each item has the direction of its own text. */
li {
  margin-inline-start: var(--list-indent);
}

.tableWrapper {
  overflow-x: auto;
  padding: calc(var(--line-height) / 2) 0;
}

table {
  width: 100%;
  border-spacing: 0;
  background: var(--mask-color);
  outline: 1px solid var(--border);
  outline-offset: -1px;
  table-layout: fixed;
}

/* Unlike borders, shadows add no height. */
td,
th {
  padding: var(--cell-padding) 8px;
  box-shadow: inset -1px -1px var(--border);
  text-align: start;
  vertical-align: top;
}

th,
.selectedCell {
  background: var(--fill);
}

figure {
  --width: min(var(--picture-width), var(--content-width));
  display: flex;
  height: round(
    up,
    var(--width) / var(--aspect-ratio) + 8px,
    var(--line-height)
  );
  align-items: center;
  margin: 0;
  padding: 4px 0;
}

figure img {
  width: min(var(--picture-width), 100%);
  aspect-ratio: var(--aspect-ratio);
  border-radius: 10px;
  background: var(--fill);
  box-shadow: 0 0 0 1px var(--fill);
  cursor: pointer;
  -webkit-touch-callout: none;
}

hr.ProseMirror-selectednode,
.ProseMirror-selectednode img {
  outline: 2px solid var(--link-ink);
}

.ProseMirror-search-match,
.ProseMirror-active-search-match {
  border-radius: 3px;
  background: var(--match-color);
  color: var(--match-ink);
}

.ProseMirror-active-search-match {
  outline: 2px solid var(--ink);
}
