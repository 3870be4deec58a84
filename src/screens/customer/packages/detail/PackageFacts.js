import { Card } from '../../../../components/base/Card';
import { DetailRow } from '../../../../components/base/DetailRow';
import { Text } from '../../../../components/base/Text';
import { Section } from '../../../../components/layout/Section';
import { Stack } from '../../../../components/layout/Stack';
import { MODES, ORIGINS } from '../../../../constants/services';
import { formatNumber, formatParcelTitle, formatVolume } from '../../../../utils/format';

function formatDimensions({ lengthIn, widthIn, heightIn }) {
  return lengthIn && `${[lengthIn, widthIn, heightIn].map(formatNumber).join(' × ')} in`;
}

export function PackageFacts({ parcel }) {
  const facts = [
    { label: 'Store', value: parcel.store },
    { label: 'Courier', value: parcel.courier },
    { label: 'Origin', value: ORIGINS[parcel.origin].label },
    { label: 'Mode', value: MODES[parcel.mode].label },
    { label: 'Size', value: formatDimensions(parcel) },
    { label: 'Volume', value: formatVolume(parcel.cubicFt) },
  ].filter(({ value }) => value);

  return (
    <Section title="Details">
      <Card>
        <Stack gap="none">
          <Text variant="label">{formatParcelTitle(parcel)}</Text>
          <Text selectable variant="secondary" color="textMuted">
            Tracking number {parcel.trackingNumber}
          </Text>
        </Stack>
        {facts.map((fact) => (
          <DetailRow key={fact.label} {...fact} />
        ))}
      </Card>
    </Section>
  );
}
