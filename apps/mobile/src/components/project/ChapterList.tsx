import type { ChapterBranch } from '@progress/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '@/components/shared/PillButton';
import { useText } from '@/i18n/useText';
import { colors, spacing } from '@/theme/tokens';
import { ChapterRow } from './ChapterRow';

const SHOWN_AT_FIRST = 8;
const SHOWN_ON_REQUEST = 30;

interface Props {
  chapters: readonly ChapterBranch[];
  currency: string;
  onOpenItems?: (chapter: string) => void;
}

/** One level of chapters. Those inside are drawn only once opened, and a lone chapter starts open. */
export function ChapterList({ chapters, ...shared }: Props) {
  const t = useText();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const [opened, setOpened] = useState(new Map<string, boolean>());
  const more = Math.min(chapters.length - shown, SHOWN_ON_REQUEST);
  const { currency, onOpenItems } = shared;
  const row = {
    currency,
    hasArrows: Boolean(onOpenItems) || chapters.some(({ children }) => children.length > 0),
  };

  return (
    <View>
      {chapters.slice(0, shown).map((branch) => {
        const { chapter, children } = branch;
        if (children.length === 0) {
          const openItems = onOpenItems && (() => onOpenItems(chapter));
          return <ChapterRow key={chapter} branch={branch} {...row} onPress={openItems} />;
        }
        const isOpen = opened.get(chapter) ?? chapters.length === 1;
        return (
          <View key={chapter}>
            <ChapterRow
              branch={branch}
              {...row}
              isOpen={isOpen}
              onPress={() => setOpened(new Map(opened).set(chapter, !isOpen))}
            />
            {isOpen && (
              <View style={styles.inside}>
                <ChapterList chapters={children} {...shared} />
              </View>
            )}
          </View>
        );
      })}
      {more > 0 && (
        <PillButton
          kind="quiet"
          compact
          label={t('project.showMore', { count: more })}
          onPress={() => setShown(shown + more)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inside: {
    paddingLeft: spacing.md,
    marginBottom: spacing.xs,
    borderLeftWidth: 2,
    borderLeftColor: colors.well,
  },
});
