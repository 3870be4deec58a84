import { ListCard } from '../../../components/base/ListCard';
import { ListRow } from '../../../components/base/ListRow';
import { Section } from '../../../components/layout/Section';

export function HowItWorks() {
  return (
    <Section title="How it works">
      <ListCard dividers={false}>
        <ListRow
          title="1. Shop online"
          subtitle="Check out with your USA or China address."
          icon="bag-handle-outline"
          tone="violet"
        />
        <ListRow
          title="2. Send us the invoice"
          subtitle="We ship your order and clear customs."
          icon="airplane-outline"
          tone="info"
        />
        <ListRow
          title="3. Collect in Jamaica"
          subtitle="At your branch, or at your own door."
          icon="home-outline"
        />
      </ListCard>
    </Section>
  );
}
