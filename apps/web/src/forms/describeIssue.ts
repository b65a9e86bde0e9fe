import { hasAllowedDecimals, LIMITS } from '@progress/domain';
import type { z } from 'zod';
import type { TextKey, Translate } from '../i18n/translate';

function describeCustom({ params, input }: z.core.$ZodIssueCustom, t: Translate): string {
  const { problem, text } = (params ?? {}) as { problem?: string; text?: TextKey };
  if (text) return t(text);
  if (problem === 'notANumber') return t('common.field.notANumber');
  if (problem === 'ambiguous') {
    const typed = String(input).trim();
    return t('common.field.ambiguous', { typed, whole: typed.replace(/[.,]/, ''), decimal: `${typed}0` });
  }
  return typeof input === 'number' && !hasAllowedDecimals(input)
    ? t('common.field.decimals', { limit: LIMITS.decimalPlaces })
    : t('common.field.invalid');
}

/** A schema's complaint in the user's language. A refinement may name its own key as `params.text`. */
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
