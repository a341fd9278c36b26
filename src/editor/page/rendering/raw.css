.raw-heading {
  color: var(--color-heading, inherit);
  font-weight: 700;
}
.raw-accent {
  color: var(--color-accent);
  font-style: normal;
  font-weight: 400;
}
.raw-link {
  color: var(--color-link, var(--color-accent));
}
.raw-marker {
  color: var(--color-secondary-text);
  font-weight: 400;
}
.raw-quote {
  color: var(--color-quote, var(--color-secondary-text));
  font-style: italic;
}
.raw-code,
.raw-inline-code {
  color: var(--color-code-text, inherit);
}
.raw-inline-code {
  border-radius: 3px;
  background: var(--color-code);
}
.raw-table-header {
  color: var(--color-table, inherit);
  font-weight: 700;
}
/* Padding would break the alignment of monospaced columns. */
.pane-raw .md-highlight {
  padding: 0;
}
