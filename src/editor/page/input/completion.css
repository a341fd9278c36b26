body .cm-editor .cm-tooltip.cm-tooltip-autocomplete {
  overflow: hidden;
  border: 1px solid var(--color-border);
  border-radius: 12px;
  background: var(--color-card);
  box-shadow: 0 6px 24px rgba(0, 0, 0, 0.16);
}

/* A shadow barely shows on a dark page, so the border marks the edge. */
.is-dark body .cm-editor .cm-tooltip.cm-tooltip-autocomplete {
  border-color: var(--color-secondary-text);
  box-shadow: 0 8px 28px rgba(0, 0, 0, 0.6);
}

body .cm-editor .cm-tooltip.cm-tooltip-autocomplete > ul {
  box-sizing: border-box;
  width: min(300px, 100vw - 32px);
  min-width: 0;
  /* Four and a half rows, so that a longer list visibly scrolls. */
  max-height: 206px;
  padding: 4px;
  font: 16px var(--font-heading);
}

body .cm-editor .cm-tooltip.cm-tooltip-autocomplete > ul > li {
  display: flex;
  align-items: center;
  gap: 12px;
  height: 44px;
  padding: 0 12px;
  border-radius: 8px;
  color: var(--color-text);
}

body .cm-editor .cm-tooltip.cm-tooltip-autocomplete > ul > li[aria-selected],
body .cm-editor .cm-tooltip.cm-tooltip-autocomplete > ul > li:active {
  background: var(--color-selected-card);
}

body .cm-editor .cm-completionLabel,
body .cm-editor .cm-completionDetail {
  overflow: hidden;
  text-overflow: ellipsis;
}

body .cm-editor .cm-completionDetail {
  flex-shrink: 4;
  margin-left: auto;
  color: var(--color-secondary-text);
  font-size: 13px;
  font-style: normal;
}
