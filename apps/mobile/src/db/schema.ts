import type { entries, heldPhotos, photos, sessions } from './tables/captured';
import type { approvedPhotos, projects, properties } from './tables/downloaded';

export * from './tables/captured';
export * from './tables/downloaded';

export type LocalProject = typeof projects.$inferSelect;
export type LocalProperty = typeof properties.$inferSelect;
export type LocalApprovedPhoto = typeof approvedPhotos.$inferSelect;
export type LocalSession = typeof sessions.$inferSelect;
export type LocalEntry = typeof entries.$inferSelect;
export type LocalPhoto = typeof photos.$inferSelect;
export type HeldPhoto = typeof heldPhotos.$inferSelect;
