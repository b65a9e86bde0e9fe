/* The bar sticks to the window, which a clipping card would prevent. */
.card.card {
  overflow: clip;
}

.bar {
  position: sticky;
  top: 0;
  z-index: 2;
  padding: 12px 20px;
  border-bottom: 1px solid var(--mantine-color-gray-2);
  background: var(--mantine-color-white);
}

.list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.row {
  position: relative;
  display: grid;
  grid-template: 'tick names flags money' / auto minmax(0, 3fr) minmax(0, 2fr) minmax(310px, auto);
  align-items: center;
  padding: 12px 20px;
}

.row + .row {
  border-top: 1px solid var(--mantine-color-gray-2);
}

.row:hover {
  background: var(--mantine-color-gray-0);
}

/* The whole row opens the session, apart from a thumb's width around the tick. */
.link::after {
  position: absolute;
  inset: 0;
  content: '';
}

.tick {
  z-index: 1;
  grid-area: tick;
  width: calc(32px + 1.25rem);
  margin: -12px 0 -12px -20px;
  padding: 14px 0 14px 20px;
  cursor: pointer;
}

.tick:empty {
  z-index: auto;
}

.names {
  grid-area: names;
  overflow-wrap: anywhere;
}

.flags {
  grid-area: flags;
}

.money.money {
  flex-direction: row-reverse;
  grid-area: money;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

@media (width < 62em) {
  .row {
    grid-template: 'tick names' 'tick flags' 'tick money' / auto minmax(0, 1fr);
    align-items: start;
  }

  .flags:not(:empty),
  .money {
    margin-top: 6px;
  }

  .money.money {
    flex-flow: row wrap;
    gap: 4px 12px;
  }
}

@media (width < 18em) {
  .bar {
    position: static;
  }
  .money :global(.figure) {
    white-space: normal;
  }
}
