import { StyleSheet, View } from 'react-native';
import { FilterPill } from '@/components/shared/FilterPill';
import { useLanguageStore } from '@/i18n/languageStore';
import { LANGUAGES, type Language } from '@/i18n/translate';
import { spacing } from '@/theme/tokens';

// Each in its own words, for someone who cannot read the current one.
const NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

export function LanguagePills() {
  const { language, choose } = useLanguageStore();
  return (
    <View style={styles.row}>
      {LANGUAGES.map((option) => (
        <FilterPill
          key={option}
          label={NAMES[option]}
          chosen={option === language}
          onPress={() => choose(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
