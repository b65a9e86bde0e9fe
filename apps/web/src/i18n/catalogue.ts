import { account } from './areas/account';
import { common } from './areas/common';
import { errors } from './areas/errors';
import { terms } from './areas/terms';

/** A key starts with its area's name here, as in "common.save". */
export const AREAS = {
  account,
  common,
  errors,
  terms,
};
