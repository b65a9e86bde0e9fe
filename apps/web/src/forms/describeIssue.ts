import { hasAllowedDecimals, LIMITS } from '@progress/domain';
import { z } from 'zod';
import type { TextKey, Translate } from '../i18n/translate';

interface Complaint {
  text: TextKey;
  values?: Record<string, string | number>;
}

/** Fails a schema's transform with a message of the page's own. */
export function complain(context: z.RefinementCtx, complaint: Complaint, field?: string): never {
  context.addIssue({ code: 'custom', params: complaint, path: field ? [field] : [] });
  return z.NEVER;
}

export const describeAmbiguous = (typed: string, t: Translate): string =>
  t('common.field.ambiguous', { typed, whole: typed.replace(/[.,]/, ''), decimal: `${typed}0` });

function describeCustom({ params, input }: z.core.$ZodIssueCustom, t: Translate): string {
  const { problem, text, values } = (params ?? {}) as Partial<Complaint> & { problem?: string };
  if (text) return t(text, values);
  if (problem === 'notANumber') return t('common.field.notANumber');
  if (problem === 'ambiguous') return describeAmbiguous(String(input).trim(), t);
  return typeof input === 'number' && !hasAllowedDecimals(input)
    ? t('common.field.decimals', { limit: LIMITS.decimalPlaces })
    : t('common.field.invalid');
}

/** A schema's complaint in the user's language. */
export function describeIssue(issue: z.core.$ZodIssue, t: Translate): string {
  const { input } = issue;
  if (input === null || (typeof input === 'string' && !input.trim())) return t('common.field.required');
  switch (issue.code) {
    case 'custom':
      return describeCustom(issue, t);
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'string') return t('common.field.tooShort', { limit });
      if (issue.origin === 'array') return t('common.field.required');
      return t(issue.inclusive ? 'common.field.atLeast' : 'common.field.above', { limit });
    }
    case 'too_big': {
      const limit = Number(issue.maximum);
      return t(issue.origin === 'string' ? 'common.field.tooLong' : 'common.field.atMost', { limit });
    }
    default:
      return t(issue.path.at(-1) === 'email' ? 'common.field.email' : 'common.field.invalid');
  }
}
