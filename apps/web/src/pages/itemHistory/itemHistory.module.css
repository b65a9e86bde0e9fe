.columns {
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-md);
}

@media (width >= 62em) {
  .columns {
    flex-direction: row-reverse;
    align-items: flex-start;
  }

  .columns > :first-child {
    flex: 0 0 400px;
  }

  .columns > :last-child {
    flex: 1;
  }
}
