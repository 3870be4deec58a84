import { Banner } from '../../../components/base/Banner';
import { STATUS_GROUPS } from '../../../constants/statusGroups';
import { formatCount } from '../../../utils/format';

/** Links to the search results outside `statusGroup`, if there are any. */
export function OtherMatchesBanner({ counts, statusGroup, onPress }) {
  const otherCount = counts.all - counts[STATUS_GROUPS[statusGroup].countKey];
  if (otherCount === 0) return null;
  const message = `${formatCount(otherCount, 'more match', 'more matches')} under other tabs`;
  return <Banner icon="search" message={message} onPress={onPress} />;
}
