.md-emphasis {
  font-style: italic;
}
.md-strong {
  font-weight: 700;
}
.md-strikethrough {
  text-decoration: line-through;
  color: var(--color-secondary-text);
}
.md-highlight,
.md-inline-code,
.md-tag {
  -webkit-box-decoration-break: clone;
  box-decoration-break: clone;
}
.md-highlight {
  padding: 0 0.1em;
  border-radius: 3px;
  background: var(--color-highlight);
  color: var(--color-text);
}
.md-inline-code {
  padding: 0.12em 0.3em;
  border-radius: 5px;
  background: var(--color-code);
  color: var(--color-code-text, inherit);
  font-family: var(--font-mono);
  font-size: 0.84em;
  font-variant-ligatures: none;
  line-height: 1;
}
.md-marker {
  color: var(--color-secondary-text);
}
.md-comment {
  color: var(--color-secondary-text);
  font-style: italic;
}
.md-source {
  color: var(--color-secondary-text);
  font-family: var(--font-mono);
  font-size: 0.78em;
  font-style: normal;
  font-variant-ligatures: none;
  line-height: 1;
}
.md-link {
  color: var(--color-link, var(--color-accent));
  text-decoration: underline;
  text-decoration-thickness: 1px;
  text-underline-offset: 0.16em;
}
.md-link.md-unresolved {
  color: var(--color-secondary-text);
  text-decoration-style: dashed;
}
.md-tag {
  padding: 0.15em 0.55em;
  border-radius: 1em;
  color: var(--color-accent);
  background: var(--color-code);
  font-family: var(--font-heading);
  font-size: 0.82em;
  font-style: normal;
  font-weight: 500;
  line-height: 1;
}
@supports (color: color-mix(in srgb, red, red)) {
  .md-tag {
    background: color-mix(in srgb, var(--color-accent) 10%, transparent);
  }
}
.md-footnote-reference {
  position: relative;
  top: -0.45em;
  padding-inline: 0.08em;
  color: var(--color-link, var(--color-accent));
  font-size: 0.72em;
  font-style: normal;
  font-weight: 700;
  line-height: 1;
}
/* Widens the tap target without moving the text. */
.md-footnote-reference::after {
  content: '';
  position: absolute;
  inset: -14px -14px;
}
[data-link],
[data-tag],
[data-footnote-reference],
[data-footnote-note] {
  cursor: pointer;
}
[data-link]:active,
[data-tag]:active,
[data-footnote-reference]:active,
[data-footnote-note]:active {
  opacity: 0.6;
}

/* CodeMirror puts a caret placeholder on each side of a hidden marker, where a
   line could then break. Out of flow it allows no break, and is still measurable.
   The rules are separate because an older web view drops one that uses :has. */
span[contenteditable='false']:empty:not([class]) + img.cm-widgetBuffer {
  position: absolute;
}
img.cm-widgetBuffer:has(+ span[contenteditable='false']:empty:not([class])) {
  position: absolute;
}

/* Keeps a footnote's number on the line of the word before it. */
img.cm-widgetBuffer:has(+ .md-footnote-reference) {
  position: absolute;
}
/* These lines can hold only a hidden marker, and take their height from it. */
.cm-editor
  .cm-content
  .cm-line:is(.md-code-fence, .md-heading, .md-heading-underline, .md-rule)
  img.cm-widgetBuffer {
  position: static;
}
