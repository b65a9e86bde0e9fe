.tile:hover {
  box-shadow: 0 8px 32px rgb(20 20 31 / 16%);
}

/* The whole card is the link's target, while its accessible name stays the project's. */
.link::after {
  content: '';
  position: absolute;
  inset: 0;
  z-index: 1;
}
