import { ListCard } from '../../../components/base/ListCard';
import { ListRow } from '../../../components/base/ListRow';
import { Section } from '../../../components/layout/Section';

export function CertificateSteps() {
  return (
    <Section title="How to use it">
      <ListCard dividers={false}>
        <ListRow
          icon="download-outline"
          tone="info"
          title="1. Download it"
          subtitle="Or share it to your e-mail."
        />
        <ListRow
          icon="storefront-outline"
          tone="violet"
          title="2. Give it to the store"
          subtitle="Before you order, add it under Tax exemption in your store account, or send it to the seller."
        />
        <ListRow
          icon="location-outline"
          tone="success"
          title="3. Ship to your Florida address"
          subtitle="Once the store accepts it, checkout shows no sales tax."
        />
      </ListCard>
    </Section>
  );
}
