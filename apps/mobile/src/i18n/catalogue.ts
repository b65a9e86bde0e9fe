import { common } from './areas/common';
import { launch } from './areas/launch';
import { photos } from './areas/photos';
import { properties } from './areas/properties';
import { site } from './areas/site';

/** Every text of the app. A key is its area's name and then its path: `common.status.draft`. */
export const catalogue = {
  common,
  launch,
  photos,
  properties,
  site,
};
