import { useCallback, useState } from 'react';
import { SegmentedControl } from '../../../components/base/SegmentedControl';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/feedback/PagedList';
import { GroupLabel } from '../../../components/layout/GroupLabel';
import { Header } from '../../../components/layout/Header';
import { HeaderButton } from '../../../components/layout/HeaderButton';
import { Screen } from '../../../components/layout/Screen';
import { useDeliveryBoard } from '../../../hooks/deliveries';
import { BoardCard } from './BoardCard';
import { BoardSkeleton } from './BoardSkeleton';
import { buildBoardRows } from './buildBoardRows';

const VIEWS = [
  { value: 'overdue', label: 'Overdue' },
  { value: 'today', label: 'Today' },
  { value: 'upcoming', label: 'Upcoming' },
];

const EMPTY_STATES = {
  overdue: {
    illustration: 'done',
    title: 'Nothing is overdue',
    message: 'Every earlier delivery is finished.',
    actionLabel: 'See today',
    nextView: 'today',
  },
  today: {
    illustration: 'van',
    title: 'No deliveries today',
    message: 'Get ahead by confirming the next days’ requests.',
    actionLabel: 'See upcoming',
    nextView: 'upcoming',
  },
  upcoming: {
    illustration: 'van',
    title: 'No upcoming deliveries',
    message: 'Requests appear here as soon as customers book.',
    actionLabel: 'See today',
    nextView: 'today',
  },
};

const getRowType = (row) => (row.delivery ? 'delivery' : 'label');
const renderRow = ({ item }) =>
  item.delivery ? <BoardCard delivery={item.delivery} /> : <GroupLabel title={item.title} />;

/** Params: `view`, the selected tab. */
export function DeliveryBoardScreen({ navigation, route }) {
  const view = route.params?.view ?? 'today';
  const query = useDeliveryBoard(view);
  const counts = useLatestCounts(query);
  const buildRows = useCallback((deliveries) => buildBoardRows(deliveries, view), [view]);
  const selectView = (value) => navigation.setParams({ view: value });
  const { nextView, ...emptyState } = EMPTY_STATES[view];

  return (
    <Screen
      scroll={false}
      header={
        <Header
          title="Deliveries"
          actions={
            <HeaderButton
              icon="storefront-outline"
              label="Start a pickup"
              onPress={() => navigation.navigate('BranchPickup')}
            />
          }
        >
          <SegmentedControl
            onHeader
            options={VIEWS.map((option) => ({ ...option, count: counts?.[option.value] }))}
            value={view}
            onChange={selectView}
          />
        </Header>
      }
      updatedAt={query.dataUpdatedAt}
    >
      <PagedList
        key={view}
        query={query}
        buildRows={buildRows}
        getItemType={getRowType}
        renderItem={renderRow}
        skeleton={<BoardSkeleton />}
        empty={<EmptyState {...emptyState} onAction={() => selectView(nextView)} />}
      />
    </Screen>
  );
}

// Keeps the previous counts while another view loads, so that the tabs do not change width.
function useLatestCounts(query) {
  const loadedCounts = query.data?.pages[0].counts;
  const [counts, setCounts] = useState(loadedCounts);
  if (loadedCounts && loadedCounts !== counts) setCounts(loadedCounts);
  return counts;
}
