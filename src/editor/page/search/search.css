.cm-editor .search-match {
  border-radius: 3px;
  background: var(--color-selection);
  box-shadow: 0 0 0 1px var(--color-selection);
}

.cm-editor .search-match-current {
  background: var(--color-accent);
  box-shadow: 0 0 0 1px var(--color-accent);
  color: var(--color-on-accent);
}
