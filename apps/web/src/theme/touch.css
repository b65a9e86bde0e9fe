/* Under a finger, everything that can be tapped is 48 px or more. */
@media (pointer: coarse) {
  :root {
    --target: 48px;
  }

  .mantine-Input-wrapper {
    --input-height: max(var(--target), 2.25rem) !important;
    /* Safari zooms the page on a field with smaller text. */
    --input-fz: 1rem !important;
  }
  .mantine-PasswordInput-wrapper,
  .mantine-Select-wrapper:has(button) {
    --input-right-section-width: var(--target) !important;
  }
  .mantine-ActionIcon-root,
  .mantine-Chip-label,
  .mantine-CloseButton-root,
  .mantine-InputClearButton-root,
  .mantine-Pagination-control {
    min-width: var(--target);
    min-height: var(--target);
  }
  .pill-link,
  .mantine-Menu-item,
  .mantine-Tabs-tab,
  .mantine-SegmentedControl-label,
  [role='option'] {
    min-height: var(--target);
    align-content: center;
  }

  /* These keep their look, and take taps from the space around them. */
  :is(.mantine-Checkbox-input, .mantine-Radio-radio)::after {
    position: absolute;
    inset: -15px;
    content: '';
  }
  :is(.mantine-Checkbox-body, .mantine-Radio-body):has(label),
  .mantine-Switch-body {
    padding-block: 9px;
  }
  .mantine-Anchor-root:not(table *) {
    margin: -16px -4px;
    padding: 16px 4px;
  }
  table :is(td, th):has(a) {
    position: relative;
    min-height: var(--target);
  }
  table a::after {
    position: absolute;
    inset: 0;
    content: '';
  }
}
