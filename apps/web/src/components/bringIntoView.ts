/** A ref for a notice that may appear far from where the user is looking. */
export function bringIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'center' });
}
