import type { Problem } from '@/types/problem';
import { problems } from './areas/problems';
import type { Translate } from './translate';

const isWorded = (code: string): code is keyof typeof problems.en => code in problems.en;

/** What happened and what to do next. The server's own English message is never shown. */
export function problemText(t: Translate, { code }: Problem): string {
  return isWorded(code) ? t(`problems.${code}`) : t('problems.other', { code });
}
