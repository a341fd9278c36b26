.md-rule {
  background: linear-gradient(var(--color-border), var(--color-border)) center /
    100% 2px no-repeat content-box;
}
