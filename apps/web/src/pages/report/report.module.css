.scroller {
  overflow-x: auto;
}

.table {
  width: 100%;
  min-width: 860px;
  border-collapse: collapse;
  font-size: var(--mantine-font-size-sm);
  font-variant-numeric: tabular-nums;
  line-height: 1.35;
}

.table :is(th, td) {
  padding: 8px 10px;
  border-bottom: 1px solid var(--mantine-color-gray-3);
  text-align: right;
  white-space: nowrap;
  vertical-align: baseline;
}

.table th:first-child {
  width: 34%;

  text-align: left;
  white-space: normal;
  overflow-wrap: anywhere;
}

.table tbody th {
  font-weight: inherit;
}

.table a {
  color: inherit;
  text-decoration: none;
}

.table a:hover {
  text-decoration: underline;
}

.table small {
  display: block;
  color: var(--mantine-color-dimmed);
  font-size: 0.92em;
  white-space: normal;
  font-weight: 400;
}

.table [data-figure='period'] {
  background: var(--mantine-color-indigo-0);
  font-weight: 600;
}

.chapter {
  background: var(--mantine-color-gray-1);
  font-weight: 600;
  break-after: avoid;
}

.table tfoot :is(th, td) {
  border-top: 2px solid var(--mantine-color-black);
  border-bottom: 0;
  font-weight: 700;
}

/* The names stay put while the figures scroll. */
@media screen and (width >= 48em) {
  .table th:first-child {
    position: sticky;
    left: 0;
    background: var(--mantine-color-white);
  }

  .table .chapter th {
    background: inherit;
  }
}

@media screen and (width < 48em) {
  .table tr {
    border-bottom: 1px solid var(--mantine-color-gray-3);
  }
  .table tfoot tr {
    border-top: 2px solid var(--mantine-color-black);
  }
}

.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(220px, 40%), 1fr));
  gap: var(--mantine-spacing-md);
  font-size: var(--mantine-font-size-xs);
}

.photos figure {
  margin: 0;
  break-inside: avoid;
}

.photos img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  margin-bottom: 4px;
  object-fit: contain;
  background: var(--mantine-color-gray-1);
}

.paperOnly,
.signatures {
  display: none;
}

@page {
  size: landscape;
  margin: 12mm 12mm 14mm;

  @bottom-right {
    content: counter(page) ' / ' counter(pages);
    font: 8pt system-ui;
  }
}

@media print {
  .sheet.sheet {
    padding: 0;
    overflow: visible;
    box-shadow: none;
  }

  .scroller {
    overflow: visible;
  }

  .table {
    min-width: 0;
    font-size: 8.5pt;
    print-color-adjust: exact;
  }

  .table :is(th, td) {
    padding: 3px 6px;
  }

  .table tr {
    break-inside: avoid;
  }

  /* Repeated on every sheet, the grand total would read as that sheet's. */
  .table tfoot {
    display: table-row-group;
  }

  .paperOnly {
    display: block;
    margin-bottom: 8px;
  }

  .signatures {
    display: flex;
    gap: 20mm;
    padding-top: 16mm;
    font-size: 8.5pt;
    break-inside: avoid;
  }

  .signatures span {
    flex: 1;
    padding-top: 4px;
    border-top: 1px solid;
    text-align: center;
  }

  .annex {
    break-before: page;
  }

  .photos {
    grid-template-columns: repeat(3, 1fr);
    font-size: 8.5pt;
  }
}
