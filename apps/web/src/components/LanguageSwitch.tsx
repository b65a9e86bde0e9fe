import { SegmentedControl } from '@mantine/core';
import { chooseLanguage, useLanguage, useText } from '../i18n';
import type { Language } from '../i18n/translate';

export function LanguageSwitch() {
  const t = useText();
  return (
    <SegmentedControl<Language>
      aria-label={t('common.language')}
      radius="xl"
      color="ink"
      w="fit-content"
      value={useLanguage()}
      onChange={chooseLanguage}
      data={[
        { value: 'en', label: 'English' },
        { value: 'es', label: 'Español' },
      ]}
    />
  );
}
