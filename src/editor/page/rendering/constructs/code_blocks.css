:root {
  --code-keyword: #9c2a7c;
  --code-constant: #1f56b3;
  --code-name: #0b6470;
}
:root.is-dark {
  --code-keyword: #eda0d8;
  --code-constant: #8ab8f5;
  --code-name: #74cfd8;
}

.cm-editor .cm-line.md-code {
  --panel-indent: calc(var(--indent, 0) * var(--font-size));
  position: relative;
  z-index: 0;
  padding-inline: calc(var(--panel-indent) + 12px) 12px;
  color: var(--color-code-text, var(--color-text));
  font-family: var(--font-mono);
  font-size: 0.8em;
  font-style: normal;
  font-variant-ligatures: none;
  line-height: 1.55;
}
.md-code::before {
  content: '';
  position: absolute;
  z-index: -1;
  inset-block: 0;
  inset-inline: var(--panel-indent) 0;
  background: var(--color-code);
}
.md-code .md-prefix {
  margin-inline: calc(var(--panel-indent) * -1 - 12px) 12px;
}
.cm-editor .cm-line.md-code-first {
  padding-top: 8px;
}
.cm-editor .cm-line.md-code-last {
  padding-bottom: 8px;
}
.md-code-first::before {
  border-top-left-radius: 10px;
  border-top-right-radius: 10px;
}
.md-code-last::before {
  border-bottom-left-radius: 10px;
  border-bottom-right-radius: 10px;
}

/* A fence doubles as the panel's padding, at one height whether shown or not. */
.cm-editor .cm-line.md-code-fence {
  padding-block: 0;
  font-size: 0.7em;
  line-height: 1.1;
}
.cm-editor .cm-line.md-code-fence.md-code-labeled {
  padding-block: 8px 4px;
}
.md-code-language {
  color: var(--color-secondary-text);
  font-family: var(--font-heading);
  font-weight: 500;
  line-height: 1;
}

/* A caption without a panel, so that the sheet's title leads the page. */
.cm-editor .cm-line.md-front-matter {
  padding-inline: 0;
  color: var(--color-secondary-text);
  font-family: var(--font-heading);
  font-size: 0.76em;
}
.md-front-matter::before {
  display: none;
}
/* With shorter lines, the arrow keys skip the first field. */
.cm-editor .cm-line.md-front-matter.md-code-fence {
  line-height: 0.5;
}
/* CodeMirror's 1em spacer beside hidden markup would set the fence's height. */
.cm-editor .md-front-matter.md-code-fence .cm-widgetBuffer {
  height: 0.5em;
  vertical-align: top;
}
/* The closing fence already separates the caption from what follows. */
.cm-editor .md-front-matter + .cm-line.md-blank {
  line-height: 0.3;
}
.cm-editor .md-front-matter + .cm-line.md-heading,
.cm-editor .md-front-matter + .md-blank + .cm-line.md-heading {
  padding-top: 0;
}
.md-front-matter-key {
  font-weight: 600;
}

.code-keyword {
  color: var(--code-keyword);
}
.code-string {
  color: var(--color-success);
}
.code-constant {
  color: var(--code-constant);
}
.code-name {
  color: var(--code-name);
}
.code-comment {
  color: var(--color-secondary-text);
  font-style: italic;
}
.code-deleted {
  color: var(--color-danger);
}
