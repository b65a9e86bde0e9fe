import { account } from './areas/account';
import { common } from './areas/common';
import { errors } from './areas/errors';
import { importing } from './areas/importing';
import { ledger } from './areas/ledger';
import { progress } from './areas/progress';
import { report } from './areas/report';
import { review } from './areas/review';
import { terms } from './areas/terms';

/** A key starts with its area's name here, as in "common.save". */
export const AREAS = {
  account,
  common,
  errors,
  importing,
  ledger,
  progress,
  report,
  review,
  terms,
};
