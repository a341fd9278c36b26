.md-table {
  display: inline-block;
  width: calc(100% - 1px);
  overflow-x: auto;
  overscroll-behavior-x: contain;
  vertical-align: top;
  color: var(--color-table, var(--color-text));
  font: 400 0.88em / 1.4 var(--font-heading);
}
.md-table table {
  min-width: 100%;
  border-collapse: collapse;
}
.md-table th,
.md-table td {
  box-sizing: border-box;
  height: 44px;
  min-width: 4em;
  padding: 8px 10px;
  border: 1px solid var(--color-border);
  text-align: start;
  white-space: normal;
  word-break: normal;
  overflow-wrap: break-word;
  cursor: pointer;
}
/* Prose wraps at a readable width, and the table scrolls rather than squeezes. */
.md-table .is-prose {
  min-width: 11em;
}
.md-table th {
  background: var(--color-code);
  font-weight: 700;
}
.md-table th:active,
.md-table td:active {
  background: var(--color-selected-card);
}
.md-table .md-break {
  white-space: pre;
}
.md-table-segment table {
  width: 100%;
  table-layout: fixed;
}
.md-table-segment {
  scrollbar-width: none;
}
.md-table.is-continuation tr:first-child > * {
  border-top: none;
}
.md-table-source {
  font-family: var(--font-mono);
  font-size: 0.8em;
  font-style: normal;
  font-variant-ligatures: none;
}
