html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

body {
  display: flex;
  background: var(--color-background, transparent);
  color: var(--color-text, transparent);
}

::selection {
  background: var(--color-selection);
}

.unfocused-selection {
  background: var(--color-selection);
}

body .cm-editor {
  --page-padding-top: 12px;
  --page-padding-bottom: 96px;
  --page-padding-side: 28px;
  flex: 1 1 0;
  min-width: 0;
  height: 100%;
}

@media (min-width: 600px) and (min-height: 500px) {
  body .cm-editor {
    --page-padding-top: 24px;
  }
}

body .cm-editor.cm-focused {
  outline: none;
}

/* Scrolled text fades under the header instead of being cut by it. */
body .cm-editor::before {
  content: '';
  position: absolute;
  z-index: 1;
  inset: 0 0 auto;
  height: 12px;
  background: linear-gradient(var(--color-background), transparent);
  pointer-events: none;
}

/* The divider between the Dual panes. */
.cm-editor + .cm-editor {
  border-left: 1px solid var(--color-border);
}

body .cm-editor .cm-scroller {
  overflow-x: hidden;
  overflow-y: auto;
  overscroll-behavior: contain;
  font-family: var(--font-text);
  font-size: var(--font-size);
  line-height: var(--line-spacing);
}

body .cm-editor.pane-raw .cm-scroller {
  font-family: var(--font-mono);
  font-size: calc(var(--font-size) * 0.84);
  font-variant-ligatures: none;
}

/* Padding centers the column, so a tap beside or below the text still edits. */
body .cm-editor .cm-content {
  min-width: 0;
  padding: var(--page-padding-top)
    max(var(--page-padding-side), (100% - var(--column-width)) / 2)
    var(--page-padding-bottom);
  caret-color: var(--color-accent);
}

/* Less specific than the constructs' own line styles need to be. */
.cm-editor .cm-line {
  padding: 0;
}

/* Generated content, because a placeholder element would disturb the IME. */
.cm-editor.is-empty .cm-line::before {
  content: 'Start writing…';
  position: absolute;
  color: var(--color-secondary-text);
  white-space: nowrap;
  pointer-events: none;
}
