/*
 * In a browser the stack takes a covered screen out of the layout. A list on it then measures every row
 * as empty and mounts thousands of them. Skipping the screen in place keeps its rows and its scroll position,
 * and unlike `visibility` it does not make the browser style each of them again.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
