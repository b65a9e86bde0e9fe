import type { ReviewFlag } from '@progress/domain';
import { Badge } from '@mantine/core';
import { Flag } from 'react-feather';
import { useText } from '../../i18n';

export function FlagBadges({ flags }: { flags: readonly ReviewFlag[] }) {
  const t = useText();
  return flags.map((flag) => (
    <Badge key={flag} component="span" color="yellow" px="xs" leftSection={<Flag size={12} aria-hidden />}>
      {t(`review.flag.${flag}`)}
    </Badge>
  ));
}
