import { Card } from '../../../components/base/Card';
import { IconText } from '../../../components/base/IconText';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { SERVICES } from '../../../constants/services';
import { useRateCards } from '../../../hooks/rates';
import { RateTable } from './RateTable';
import { RateTableSkeleton } from './RateTableSkeleton';
import { ServiceGuideCard } from './ServiceGuideCard';

function sortByService(rateCards) {
  return Object.keys(SERVICES).flatMap((mode) => rateCards.filter((card) => card.mode === mode));
}

export function RateSheetScreen() {
  const query = useRateCards();
  return (
    <Screen
      header={<Header back title="Rate sheet" />}
      onRefresh={query.refetch}
      updatedAt={query.dataUpdatedAt}
    >
      <QueryView query={query} skeleton={<RateTableSkeleton />}>
        {(rateCards) =>
          rateCards.length > 0 ? (
            <RateSheet rateCards={sortByService(rateCards)} />
          ) : (
            <EmptyState
              illustration="document"
              title="No rates yet"
              message="We haven’t published our prices. They will appear here."
              actionLabel="Check again"
              onAction={() => query.refetch()}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function RateSheet({ rateCards }) {
  return (
    <>
      <RateTable rateCards={rateCards} />
      <Section title="Which service suits you">
        {rateCards.map(({ mode }) => (
          <ServiceGuideCard key={mode} mode={mode} />
        ))}
      </Section>
      <Section title="How we bill">
        <Card>
          <IconText icon="scale-outline">Weight is rounded up to the next pound.</IconText>
          <IconText icon="cube-outline">
            Sea cargo from the USA is rounded up to the next half cubic foot.
          </IconText>
          <IconText icon="pricetag-outline">
            The duty-free limit is for individual accounts. Above it, the whole value is dutiable.
          </IconText>
          <IconText icon="shield-checkmark-outline">
            The duty rate includes GCT and levies. Jamaica Customs sets the final duty.
          </IconText>
        </Card>
      </Section>
    </>
  );
}
