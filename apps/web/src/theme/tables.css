/* A money or quantity cell. */
.figure.figure {
  text-align: right;
  white-space: nowrap;
}

/* Wide figures beside it must not squeeze a row's name into a sliver. */
.row-name {
  min-width: 14rem;
  overflow-wrap: anywhere;
}

/* A row's buttons stay in reach while its table scrolls sideways. */
.row-actions.row-actions {
  position: sticky;
  right: 0;
  padding-inline: 4px;
  background: var(--mantine-color-white);
  white-space: nowrap;
}

/* In a narrow window each row is its name, then its other cells under their own `data-label`. */
@media screen and (width < 48em) {
  .stacked.stacked,
  .stacked > * {
    display: block;
    min-width: 0;
  }
  .stacked tr {
    display: flex;
    flex-wrap: wrap;
    align-items: flex-start;
    gap: 4px 14px;
    padding: 10px;
  }
  .stacked.stacked tr > * {
    position: relative;
    width: auto !important;
    min-width: 0;
    max-width: 100%;
    padding: 0;
    border: 0;
    text-align: left;
    white-space: normal;
    overflow-wrap: anywhere;
  }
  .stacked.stacked tr > .row-name {
    flex: 1 1 8rem;
  }
  .stacked tr:has([data-label])::after {
    flex-basis: 100%;
    order: 1;
    content: '';
  }
  .stacked.stacked tr > [data-label] {
    flex: 1 0 7.5rem;
    order: 2;
    min-width: fit-content;
  }
  .stacked [data-label]::before {
    display: block;
    color: var(--mantine-color-dimmed);
    font-size: var(--mantine-font-size-xs);
    font-weight: 400;
    content: attr(data-label);
  }
  /* Of the headings, only a box that selects every row stays, with its neighbour. */
  .stacked thead:not(:has(input)),
  .stacked thead th:nth-child(n + 3),
  .stacked td:empty,
  .stacked [data-blank] {
    display: none;
  }
}
