import { newLine } from '@progress/api';
import { currencyDecimals, LIMITS, toMajorUnits, toMinorUnits } from '@progress/domain';
import { z } from 'zod';
import { complain } from './describeIssue';
import { typedNumber } from './typedNumber';

/** A price as people write it, giving minor units. Decimals that cannot be kept are refused, not rounded. */
export const typedPrice = (currency: string) =>
  typedNumber
    .pipe(z.number().min(0).max(toMajorUnits(LIMITS.amount, currency)))
    .transform((major, context) => {
      const minor = toMinorUnits(major, currency);
      if (toMajorUnits(minor, currency) === major) return minor;
      const limit = LIMITS.decimalPlaces + currencyDecimals(currency);
      return complain(context, { text: 'common.field.decimals', values: { limit } });
    })
    .pipe(newLine.shape.unitPrice);
