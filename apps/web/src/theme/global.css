body {
  --field-edge: #8a8a98;
  min-height: 100dvh;
  background: linear-gradient(#dae5f3, #eaecf8 55%, #ebd8d6) fixed;
}

h1,
h2,
h3,
p,
label,
.mantine-Alert-message {
  overflow-wrap: anywhere;
}

/* A headline amount, which gives way to a narrow window before it breaks. */
.headline.headline {
  font-size: clamp(1rem, 0.5rem + 4.2vw, 1.625rem);
  font-weight: 700;
}

/* A line must not end on a minus sign, away from its amount. */
.signed {
  display: inline-block;
}

/* Fields side by side, as many as fit. */
.fields {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, max(10rem, 23%)), 1fr));
  gap: var(--mantine-spacing-sm);
}

/* Figures side by side. One that is too long takes a line of its own, and is not broken. */
.figures {
  display: flex;
  flex-wrap: wrap;
  gap: var(--mantine-spacing-sm);
}
.figures > * {
  flex: 1 0 7.5rem;
  min-width: fit-content;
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
