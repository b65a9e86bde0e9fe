import type { ReviewFlag } from '@progress/domain';
import { Alert, Stack, Text } from '@mantine/core';
import { Flag } from 'react-feather';
import { useText } from '../../i18n';

/** Each flag with what it means and what to check. */
export function FlagNotes({ flags }: { flags: readonly ReviewFlag[] }) {
  const t = useText();
  if (flags.length === 0) return null;
  return (
    <Alert role="note" color="yellow" py="xs" icon={<Flag size={16} aria-hidden />}>
      <Stack gap={4}>
        {flags.map((flag) => (
          <Text key={flag} size="sm">
            <b>{t(`review.flag.${flag}`)}.</b> {t(`review.flagMeaning.${flag}`)}
          </Text>
        ))}
      </Stack>
    </Alert>
  );
}
