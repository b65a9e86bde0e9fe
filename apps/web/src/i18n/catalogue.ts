import { account } from './areas/account';
import { budget } from './areas/budget';
import { common } from './areas/common';
import { demo } from './areas/demo';
import { errors } from './areas/errors';
import { importing } from './areas/importing';
import { ledger } from './areas/ledger';
import { members } from './areas/members';
import { models } from './areas/models';
import { people } from './areas/people';
import { progress } from './areas/progress';
import { projects } from './areas/projects';
import { properties } from './areas/properties';
import { report } from './areas/report';
import { review } from './areas/review';
import { site } from './areas/site';
import { terms } from './areas/terms';

/** A key starts with its area's name here, as in "common.save". */
export const AREAS = {
  account,
  budget,
  common,
  demo,
  errors,
  importing,
  ledger,
  members,
  models,
  people,
  progress,
  projects,
  properties,
  report,
  review,
  site,
  terms,
};
