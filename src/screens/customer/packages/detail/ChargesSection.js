import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../../components/base/ListCard';
import { ListRow } from '../../../../components/base/ListRow';
import { Section } from '../../../../components/layout/Section';
import { EstimateCard } from '../../../../components/pricing/EstimateCard';

export function ChargesSection({ parcel: { estimate, receivedAt } }) {
  const navigation = useNavigation();
  const explanation = receivedAt
    ? {
        title: 'Estimate unavailable',
        subtitle: 'We have no rate for this package yet. Ask us for a price.',
      }
    : {
        title: 'Priced once we weigh it',
        subtitle: 'Until then, try the calculator.',
        onPress: () => navigation.navigate('Calculator'),
      };

  return (
    <Section title="Charges">
      {estimate ? (
        <EstimateCard estimate={estimate} />
      ) : (
        <ListCard>
          <ListRow icon="calculator-outline" tone="violet" {...explanation} />
        </ListCard>
      )}
    </Section>
  );
}
