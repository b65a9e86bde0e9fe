body {
  min-height: 100dvh;
  background: linear-gradient(#dae5f3, #eaecf8 55%, #ebd8d6) fixed;
}

h1,
h2,
h3,
p {
  overflow-wrap: anywhere;
}

/* A money or quantity cell. */
.figure.figure {
  text-align: right;
  white-space: nowrap;
}

/* A row's buttons stay in reach while its table scrolls sideways. */
.row-actions.row-actions {
  position: sticky;
  right: 0;
  padding-inline: 4px;
  background: var(--mantine-color-white);
  white-space: nowrap;
}

@media (width < 48em) {
  .row-actions {
    box-shadow: inset 1px 0 var(--mantine-color-gray-3);
  }
}

/* A fixed value, such as a project's currency, must still be readable. */
.mantine-Input-input:disabled {
  opacity: 1;
}

.pill-link {
  flex: none;
  padding: 9px 16px;
  border-radius: 999px;
  color: var(--mantine-color-text);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  text-decoration: none;
}

.pill-link:hover {
  background: rgb(20 20 31 / 7%);
}

.pill-link[aria-current='page'] {
  background: var(--mantine-color-black);
  color: var(--mantine-color-white);
}

@media print {
  body {
    background: none;
  }

  .no-print {
    display: none !important;
  }
}
