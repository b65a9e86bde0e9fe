import { Search } from 'react-feather';
import { useText } from '../i18n';
import { EmptyCard } from './EmptyCard';

export function NoMatches() {
  const t = useText();
  return <EmptyCard icon={Search} title={t('common.noMatches')} hint={t('common.noMatchesHint')} />;
}
