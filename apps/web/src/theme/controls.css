/* Mantine's controls are one line of a fixed height. These grow with long words and large text. */
.mantine-Button-root {
  max-width: 100%;
  height: auto;
  min-height: max(var(--button-height), var(--target, 0px));
  padding: 6px min(var(--button-padding-x), 20px);
  line-height: 1.2;
}
a.mantine-Button-root {
  display: inline-grid;
  align-content: center;
}
.mantine-Button-label,
.mantine-Badge-label,
.mantine-Alert-label {
  overflow: visible;
  white-space: normal;
  overflow-wrap: anywhere;
}
.mantine-Chip-label {
  height: auto;
  min-height: max(var(--chip-size), var(--target, 0px));
  padding-inline: 14px;
  line-height: 1.2;
  white-space: normal;
}
.mantine-Chip-label:not([data-checked]) {
  border-color: var(--mantine-color-gray-4);
}
.mantine-Badge-root {
  max-width: 100%;
  height: auto;
  min-height: var(--badge-height);
  padding: 3px 12px;
  line-height: 1.2;
}
.mantine-Alert-body,
.mantine-Checkbox-labelWrapper,
.mantine-Radio-labelWrapper {
  min-width: 0;
}
.mantine-Alert-message {
  overflow: visible;
}
.mantine-Checkbox-inner,
.mantine-Radio-inner {
  flex: none;
}
.mantine-ActionIcon-icon svg {
  min-width: 1rem;
  min-height: 1rem;
}
.mantine-Input-input {
  text-overflow: ellipsis;
}

/* An empty field is known by its edge alone, which needs a contrast of 3. */
:root .mantine-Input-wrapper[data-variant]:not([data-error]) {
  --input-bd: var(--field-edge);
}
:is(.mantine-Checkbox-input, .mantine-Radio-radio):not(:checked, :disabled, [data-indeterminate]) {
  border-color: var(--field-edge);
}

.mantine-Input-input:focus-within {
  box-shadow: 0 0 0 1px var(--input-bd);
}

/* In red, an example would pass for something typed. */
.mantine-Input-input::placeholder {
  color: var(--mantine-color-placeholder);
}

/* A fixed value, such as a project's currency, must still be readable. */
.mantine-Input-input:disabled {
  opacity: 1;
}

/* A pinned title would cover much of a small window, and the field that has the focus. */
@media (width < 36em) {
  .mantine-Modal-header {
    position: static;
  }
  .mantine-Modal-inner {
    --modal-x-offset: 8px;
    --modal-y-offset: 16px;
  }
}

/* With very large text, the words need the room that an ornament takes. */
@media (width < 18em) {
  .ornament.ornament,
  .mantine-Alert-icon,
  .mantine-Button-section {
    display: none;
  }
}
