.sections {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-md);
}

@media (width >= 62em) {
  .sections {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .sections > :last-child:nth-child(odd) {
    grid-column: span 2;
  }
}

.row {
  display: block;
  margin: 0 -8px;
  padding: 8px;
  border-radius: var(--mantine-radius-sm);
  color: inherit;
  text-decoration: none;
}

.row:hover {
  background: var(--mantine-color-gray-0);
}
