import { Banner } from '../../../components/base/Banner';
import { Divider } from '../../../components/base/Divider';
import { IconTile } from '../../../components/base/IconTile';
import { Text } from '../../../components/base/Text';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { Stack } from '../../../components/layout/Stack';
import { getWarehouseService } from '../../../constants/services';
import { useWarehouseAddresses } from '../../../hooks/warehouseAddresses';
import { SummaryCard } from '../SummaryCard';
import { hasAccountPlaceholder } from './addressTemplate';

const HIGHLIGHT_PROPS = { variant: 'bodyBold', color: 'primary' };

export function WarehouseAddressesScreen({ navigation }) {
  const query = useWarehouseAddresses();

  function renderAddress(address) {
    const { label, summary, icon, tone } = getWarehouseService(address.id);
    return (
      <SummaryCard
        key={address.id}
        leading={<IconTile icon={icon} tone={tone} />}
        title={label}
        subtitle={summary}
        onPress={() => navigation.navigate('WarehouseAddressForm', { address })}
      >
        <TemplateLines lines={address.lines} />
      </SummaryCard>
    );
  }

  return (
    <Screen
      header={<Header back title="Warehouse addresses" />}
      updatedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<CardListSkeleton detailed count={3} />}>
        {(addresses) => addresses.map(renderAddress)}
      </QueryView>
    </Screen>
  );
}

function TemplateLines({ lines }) {
  if (lines.length === 0) {
    return (
      <Banner
        tone="warning"
        title="Not set up"
        message="Add this address so that customers can ship to it."
      />
    );
  }
  return (
    <>
      <Divider />
      <Stack gap="xs">
        {lines.map((line, index) => (
          <Text key={index} {...(hasAccountPlaceholder([line]) && HIGHLIGHT_PROPS)}>
            {line}
          </Text>
        ))}
      </Stack>
    </>
  );
}
