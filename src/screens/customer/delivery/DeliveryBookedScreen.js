import { Button } from '../../../components/base/Button';
import { Card } from '../../../components/base/Card';
import { DetailRow } from '../../../components/base/DetailRow';
import { ListCard } from '../../../components/base/ListCard';
import { ListRow } from '../../../components/base/ListRow';
import { getAddressIconProps } from '../../../components/delivery/addressLabels';
import { formatDeliveryAddress, formatFee } from '../../../components/delivery/deliveryFormat';
import { SuccessSummary } from '../../../components/feedback/SuccessSummary';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { SLOT_WINDOWS } from '../../../constants/deliveryStatus';
import { formatCount, formatParcelTitle } from '../../../utils/format';
import { formatDate, formatLongDate } from '../../../utils/formatDate';

/** Params: `delivery`, the response to the booking. */
export function DeliveryBookedScreen({ navigation, route }) {
  const { delivery } = route.params;
  const { address, packages } = delivery;
  return (
    <Screen
      header={<Header back title="Schedule delivery" />}
      footer={
        <>
          <Button
            title="Track this delivery"
            onPress={() => navigation.replace('DeliveryDetail', { deliveryRequestId: delivery.id })}
          />
          <Button variant="link" title="Done" onPress={() => navigation.goBack()} />
        </>
      }
    >
      <SuccessSummary
        title="Delivery requested"
        message="We’ll tell you when it’s confirmed, and when the driver sets off."
      />
      <ListCard>
        <ListRow
          icon={SLOT_WINDOWS[delivery.slotWindow].icon}
          tone="warning"
          title={formatLongDate(delivery.slotDate)}
          subtitle={SLOT_WINDOWS[delivery.slotWindow].label}
        />
        <ListRow
          {...getAddressIconProps(address)}
          title={address.label}
          subtitle={formatDeliveryAddress(address)}
        />
        <ListRow
          icon="cube-outline"
          tone="info"
          title={formatCount(packages.length, 'package')}
          subtitle={summarizePackages(packages)}
        />
      </ListCard>
      <Card>
        <DetailRow
          emphasized
          label="Delivery fee"
          hint={`You can cancel until ${formatDate(delivery.cancelDeadline)}`}
          value={formatFee(delivery.feeJmd)}
        />
      </Card>
    </Screen>
  );
}

const NAMED_PACKAGE_COUNT = 2;

function summarizePackages(packages) {
  const titles = packages.slice(0, NAMED_PACKAGE_COUNT).map(formatParcelTitle).join(', ');
  const otherCount = packages.length - NAMED_PACKAGE_COUNT;
  return otherCount > 0 ? `${titles} and ${otherCount} more` : titles;
}
