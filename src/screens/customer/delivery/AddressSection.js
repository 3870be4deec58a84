import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Banner } from '../../../components/base/Banner';
import { ListCard } from '../../../components/base/ListCard';
import { ListRow } from '../../../components/base/ListRow';
import { getAddressIconProps } from '../../../components/delivery/addressLabels';
import { formatDeliveryAddress } from '../../../components/delivery/deliveryFormat';
import { Section } from '../../../components/layout/Section';
import { OptionSheet } from '../../../components/overlay/OptionSheet';

const toOption = (address) => ({
  value: address.id,
  label: address.label,
  description: formatDeliveryAddress(address),
});

/** "Deliver to". `address` is the chosen one of `addresses`, and absent when there are none. */
export function AddressSection({ addresses, address, isServed, onSelect }) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addAddress = () => navigation.navigate('AddressForm', { isForBooking: true });

  function changeAddress() {
    if (addresses.length > 1) setIsSheetOpen(true);
    else navigation.navigate('AddressForm', { address });
  }

  if (!address) {
    return (
      <Section title="Deliver to">
        <ListCard>
          <ListRow
            icon="add"
            title="Add an address"
            subtitle="Your home or office in Jamaica"
            onPress={addAddress}
          />
        </ListCard>
      </Section>
    );
  }
  return (
    <Section title="Deliver to" actionLabel="New address" onAction={addAddress}>
      <ListCard>
        <ListRow
          {...getAddressIconProps(address)}
          title={address.label}
          subtitle={formatDeliveryAddress(address)}
          onPress={changeAddress}
        />
      </ListCard>
      {!isServed && (
        <Banner
          tone="warning"
          title={`We don’t deliver to ${address.parish} yet`}
          message="Use another address, or collect at your branch."
        />
      )}
      <OptionSheet
        visible={isSheetOpen}
        title="Deliver to"
        options={addresses.map(toOption)}
        value={address.id}
        onChange={onSelect}
        onClose={() => setIsSheetOpen(false)}
      />
    </Section>
  );
}
