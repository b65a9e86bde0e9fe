export const toIso = (millis: number): string => new Date(millis).toISOString();
export const toIsoOrNull = (millis: number | null): string | null => (millis === null ? null : toIso(millis));
