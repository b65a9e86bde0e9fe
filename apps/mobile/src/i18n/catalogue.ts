import { common } from './areas/common';
import { site } from './areas/site';

/** Every text of the app. A key is its area's name and then its path: `common.status.draft`. */
export const catalogue = {
  common,
  site,
};
