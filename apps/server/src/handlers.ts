import type { Handlers } from './http/handler';

export const handlers = {
  // One spread a capability.
} satisfies Partial<Handlers>;
