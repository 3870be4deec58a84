import { useQueryClient } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/base/Button';
import { Pill } from '../../../components/base/Pill';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header } from '../../../components/layout/Header';
import { HeaderButton } from '../../../components/layout/HeaderButton';
import { Row } from '../../../components/layout/Row';
import { Screen } from '../../../components/layout/Screen';
import { ScanSearchField } from '../../../components/scanner/ScanSearchField';
import { STAFF_ROLES } from '../../../constants/roles';
import { useSession } from '../../../context/SessionContext';
import { useToday } from '../../../hooks/today';
import { useSearchText } from '../../../hooks/useSearchText';
import { useBreakpoints } from '../../../styles/useBreakpoints';
import { formatLongDate } from '../../../utils/formatDate';
import { SetupChecklist } from '../../admin/SetupChecklist';
import { OpenManifestsSection } from '../manifests/OpenManifestsSection';
import { FollowUps } from './FollowUps';
import { SearchResults } from './SearchResults';
import { WorkQueues } from './WorkQueues';
import { WorkQueuesSkeleton } from './WorkQueuesSkeleton';

export function TodayScreen({ navigation }) {
  const { user } = useSession();
  const { isNarrow } = useBreakpoints();
  const queryClient = useQueryClient();
  const todayQuery = useToday();
  const { searchText, inputProps } = useSearchText();

  const header = (
    <Header
      title="Today"
      eyebrow={formatLongDate(todayQuery.data?.date)}
      actions={
        <>
          <Pill tone="onHeader" label={STAFF_ROLES[user.role].label} />
          <HeaderButton icon="menu" label="Menu" onPress={() => navigation.navigate('StaffMenu')} />
        </>
      }
    >
      <ScanSearchField
        placeholder={isNarrow ? 'Customer or package' : 'Customer or tracking number'}
        {...inputProps}
      />
    </Header>
  );

  if (searchText) {
    return (
      <Screen header={header} scroll={false}>
        <SearchResults searchText={searchText} onClear={() => inputProps.onChangeText('')} />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      updatedAt={todayQuery.dataUpdatedAt}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <SetupChecklist />
      <QueryView compactError query={todayQuery} skeleton={<WorkQueuesSkeleton />}>
        {(today) => <WorkQueues today={today} />}
      </QueryView>
      <Row wrap>
        <Button
          compact
          variant="soft"
          icon="layers-outline"
          title="Batch update"
          style={styles.action}
          onPress={() => navigation.navigate('BatchUpdate')}
        />
        <Button
          compact
          variant="soft"
          icon="storefront-outline"
          title="Branch pickup"
          style={styles.action}
          onPress={() => navigation.navigate('BranchPickup')}
        />
      </Row>
      {todayQuery.data && (
        <>
          <FollowUps today={todayQuery.data} />
          <OpenManifestsSection />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '47%' } });
