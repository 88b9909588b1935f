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
  position: relative;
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
  background: var(--title-background);
  box-shadow: 0 0 0 100vw var(--title-background);
  clip-path: inset(0 -100vw);
  font-size: var(--title-font-size);
  line-height: var(--title-line-height);
}

/* The placeholders. ProseMirror puts a lone <br> in an empty line. */
header:has(> br:only-child)::before,
header + p:last-child:has(> .ProseMirror-trailingBreak:only-child)::before {
  position: absolute;
  inset-inline: 0;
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
  padding-left: var(--list-indent);
}

ul[data-type='taskList'] {
  padding: 0;
  list-style: none;
}

li[data-checked] {
  position: relative;
  padding-left: var(--list-indent);
}

li[data-checked] > div > p {
  padding: var(--item-padding) 28px var(--item-padding) 0;
}

li[data-checked='true'] > div > p {
  color: var(--muted-ink);
  text-decoration: line-through;
}

.checkbox,
.handle {
  position: absolute;
  top: 0;
  display: grid;
  height: calc(var(--line-height) + 2 * var(--item-padding));
  align-items: center;
  cursor: pointer;
  -webkit-user-select: none;
  user-select: none;
}

.checkbox {
  left: calc(-1 * var(--margin));
  width: calc(var(--margin) + var(--list-indent) - 2px);
  grid-template-columns: var(--checkbox-size);
  padding-left: var(--margin);
  justify-items: center;
}

.checkbox::before {
  box-sizing: border-box;
  width: var(--checkbox-size);
  height: var(--checkbox-size);
  grid-area: 1 / 1;
  border: 2px solid var(--muted-ink);
  border-radius: 29%;
  content: '';
}

.checkbox:active::before {
  opacity: 0.6;
}

.checkbox[aria-checked='true']::before {
  border: 0;
  background: var(--checked-color);
}

.checkbox[aria-checked='true']::after {
  width: calc(var(--checkbox-size) * 0.2);
  height: calc(var(--checkbox-size) * 0.45);
  grid-area: 1 / 1;
  border: solid white;
  border-width: 0 2px 2px 0;
  content: '';
  transform: translateY(-12%) rotate(45deg);
}

.handle {
  right: calc(-1 * var(--margin));
  width: 44px;
  justify-items: center;
  cursor: grab;
  touch-action: none;
}

.handle::before {
  width: 12px;
  height: 18px;
  background: radial-gradient(var(--muted-ink) 1.2px, transparent 1.8px) 0 0 /
    6px 6px;
  content: '';
  opacity: 0.75;
}

ul:has(> .dragging) > li:not(.dragging) {
  transition: transform var(--transition-duration);
}

.dragging {
  z-index: 1;
  border-radius: 4px;
  background: var(--base-color);
  box-shadow:
    0 0 0 4px var(--base-color),
    0 4px 14px 4px rgb(0 0 0 / 20%);
}

.tableWrapper {
  overflow-x: auto;
  padding: calc(var(--line-height) / 2) 0;
}

table {
  width: 100%;
  border-spacing: 0;
  background: var(--base-color);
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
