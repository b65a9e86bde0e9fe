/*
 * In a browser the stack takes a covered screen out of the layout. A list on it then measures every row
 * as empty and mounts thousands of them. Hiding the screen in place keeps its rows and its scroll position.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
