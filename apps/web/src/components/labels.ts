/** Joins the details that are present. */
export const dotted = (...details: (string | false | null | undefined)[]): string =>
  details.filter(Boolean).join(' · ');

export const itemAddress = (projectId: string, itemId: string) => `/projects/${projectId}/items/${itemId}`;
