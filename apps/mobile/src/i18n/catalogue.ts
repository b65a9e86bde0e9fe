import { camera } from './areas/camera';
import { capture } from './areas/capture';
import { finish } from './areas/finish';
import { location } from './areas/location';
import { common } from './areas/common';
import { launch } from './areas/launch';
import { photos } from './areas/photos';
import { properties } from './areas/properties';
import { project } from './areas/project';
import { items } from './areas/items';
import { site } from './areas/site';
import { problems } from './areas/problems';
import { signIn } from './areas/signIn';
import { myProjects } from './areas/myProjects';
import { downloads } from './areas/downloads';
import { removal } from './areas/removal';
import { sending } from './areas/sending';
import { sessionDetail } from './areas/sessionDetail';
import { settings } from './areas/settings';

/** Every text of the app. A key is its area's name and then its path: `common.status.draft`. */
export const catalogue = {
  camera,
  capture,
  finish,
  location,
  common,
  launch,
  photos,
  properties,
  project,
  items,
  site,
  problems,
  signIn,
  myProjects,
  downloads,
  removal,
  sending,
  sessionDetail,
  settings,
};
