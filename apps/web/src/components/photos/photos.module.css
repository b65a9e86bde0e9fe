.tile {
  position: relative;
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  overflow: hidden;
  border-radius: var(--mantine-radius-md);
  background: var(--mantine-color-gray-1);
  cursor: zoom-in;
}

.tile img {
  position: absolute;
  inset: 0;
}

.tile:hover img {
  filter: brightness(0.92);
}

.corner {
  position: absolute;
  inset: auto 6px 6px;
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

/* On a narrow tile a label wraps, since a cut one cannot be read. */
.corner.corner span {
  height: auto;
  min-height: 20px;
  line-height: 1.2;
  white-space: normal;
}

.corner svg {
  display: none;
}

.frame {
  display: flex;
  flex-direction: column;
}

.body {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--mantine-spacing-sm);
  min-height: 0;
  outline: none;
}

.picture {
  flex: 1 1 0;
  width: 100%;
  min-height: 200px;
  object-fit: contain;
  border-radius: var(--mantine-radius-md);
  background: var(--mantine-color-black);
}
