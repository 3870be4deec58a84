import { useState } from 'react';
import { Button } from '../../../components/base/Button';
import { SegmentedControl } from '../../../components/base/SegmentedControl';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/feedback/PagedList';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { RATE_MODE_OPTIONS, SERVICES } from '../../../constants/services';
import { useRateHistory } from '../../../hooks/rates';
import { useToday } from '../../../hooks/today';
import { RateHistoryCard } from './RateHistoryCard';

export function RateCardsScreen({ navigation }) {
  const [mode, setMode] = useState(RATE_MODE_OPTIONS[0].value);
  const query = useRateHistory(mode);
  const today = useToday().data?.date;

  function openNewCard() {
    const currentCard = query.data?.pages[0].items.find(({ period }) => period === 'current');
    navigation.navigate('RateCardForm', { card: { ...currentCard, mode, effectiveFrom: today } });
  }

  function renderCard({ item: card }) {
    const openCard = () => navigation.navigate('RateCardForm', { card });
    return (
      <RateHistoryCard card={card} onPress={card.period === 'scheduled' ? openCard : undefined} />
    );
  }

  return (
    <Screen
      header={
        <Header back title="Rates">
          <SegmentedControl onHeader options={RATE_MODE_OPTIONS} value={mode} onChange={setMode} />
        </Header>
      }
      footer={
        <Button icon="add" title="Set new rates" loading={query.isLoading} onPress={openNewCard} />
      }
      scroll={false}
      updatedAt={query.dataUpdatedAt}
    >
      <PagedList
        key={mode}
        query={query}
        renderItem={renderCard}
        skeleton={<CardListSkeleton detailed count={3} />}
        empty={
          <EmptyState
            illustration="document"
            title={`No ${SERVICES[mode].rateLabel} rates yet`}
            message="Customers see “Estimate unavailable” for this service until you set its rates."
          />
        }
      />
    </Screen>
  );
}
