.cm-editor .cm-line.md-blank {
  line-height: 0.72;
}
.cm-editor .cm-line.md-indented {
  position: relative;
  padding-inline-start: calc(var(--indent) * var(--font-size));
}
.md-quote {
  color: var(--color-quote, var(--color-secondary-text));
  font-style: italic;
}
.md-quote .md-emphasis {
  font-style: normal;
}
.md-task-done {
  color: var(--color-secondary-text);
}
.md-note {
  font-size: 0.88em;
}

/* Hangs in the line's padding, so wrapped text aligns with the first word. */
.md-prefix {
  display: inline-block;
  margin-inline-start: calc(var(--indent, 0) * var(--font-size) * -1);
  font-family: var(--font-text);
  font-size: var(--font-size);
  font-style: normal;
  font-weight: 400;
  line-height: 0;
  white-space: nowrap;
}
.md-prefix > * {
  display: inline-block;
  box-sizing: border-box;
  width: calc(var(--cell-width) * var(--font-size));
}

/* Positioned against the line, so the bar spans its whole height. */
.md-prefix-quote::before {
  content: '';
  position: absolute;
  inset-block: 0 -0.5px;
  width: 3px;
  background: var(--color-quote, var(--color-accent));
}

.md-prefix-bullet::before {
  content: '';
  display: inline-block;
  box-sizing: border-box;
  width: 0.34em;
  height: 0.34em;
  margin-inline-start: 0.36em;
  border: 1.3px solid var(--color-accent);
  border-radius: 50%;
  background: var(--color-accent);
  vertical-align: 0.13em;
}
.md-prefix-bullet[data-style='1']::before {
  background: none;
}
.md-prefix-bullet[data-style='2']::before {
  border-radius: 1px;
}

.md-prefix-number,
.md-prefix-note {
  padding-inline-end: 0.55em;
  color: var(--color-accent);
  font-variant-numeric: lining-nums tabular-nums;
  text-align: end;
}
.md-prefix-note {
  position: relative;
  color: var(--color-link, var(--color-accent));
  font-size: 0.88em;
  font-weight: 700;
  line-height: 1;
}
.md-prefix-note::after {
  content: '';
  position: absolute;
  inset-block: -14px;
  inset-inline: -16px 0;
}

.md-prefix-task {
  position: relative;
  height: 1.15em;
  vertical-align: -0.24em;
  cursor: pointer;
}
.md-prefix-task::before {
  content: '';
  display: block;
  width: 1.15em;
  height: 1.15em;
  background: var(--color-secondary-text);
  mask: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='%23000' stroke-width='1.8' stroke-linecap='round' stroke-linejoin='round'%3E%3Crect x='2.5' y='2.5' width='19' height='19' rx='4'/%3E%3C/svg%3E");
}
.md-prefix-task[aria-checked='true']::before {
  background: var(--color-accent);
  mask: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='%23000' stroke-width='1.8' stroke-linecap='round' stroke-linejoin='round'%3E%3Crect x='2.5' y='2.5' width='19' height='19' rx='4'/%3E%3Cpath d='M7.5 12.5l3 3 6-7'/%3E%3C/svg%3E");
}
/* The target is 44px wide, and as tall as the line so that rows don't overlap. */
.md-prefix-task::after {
  content: '';
  position: absolute;
  inset-block: calc((1.15em - var(--line-spacing) * 1em) / 2);
  inset-inline-end: 0;
  width: 44px;
}
.md-prefix-task:active {
  opacity: 0.6;
}
