ul[data-type='taskList'] {
  list-style: none;
}

li[data-checked] {
  position: relative;
  margin: 0;
  padding-inline-start: var(--list-indent);
}

li[data-checked] > div > p {
  padding-block: var(--item-padding);
  padding-inline-end: 28px;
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
  inset-inline-start: calc(-1 * var(--margin));
  width: calc(var(--margin) + var(--list-indent) - 2px);
  grid-template-columns: var(--checkbox-size);
  padding-inline-start: var(--margin);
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
  inset-inline-end: calc(-1 * var(--margin));
  width: 44px;
  justify-items: center;
  cursor: grab;
  touch-action: none;
}

.handle::before {
  width: 12px;
  height: 18px;
  background: radial-gradient(var(--muted-ink) 1px, transparent 1.6px) 0 0 / 6px
    6px;
  content: '';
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
