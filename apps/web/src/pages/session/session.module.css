.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--mantine-spacing-md);
}

@media (width >= 62em) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 380px;
  }

  .aside {
    position: sticky;
    top: var(--mantine-spacing-md);
  }
}
