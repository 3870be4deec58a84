import { Banner } from '../../../components/base/Banner';
import { DeliveryOutcomeBanner } from '../../../components/delivery/DeliveryOutcomeBanner';

const ACTIVE_BANNERS = {
  requested: {
    tone: 'info',
    icon: 'time',
    title: 'We have your request',
    message: 'We’ll tell you as soon as it’s confirmed.',
  },
  scheduled: {
    tone: 'violet',
    icon: 'calendar',
    title: 'Your delivery is confirmed',
    message: 'Please have someone at the address to receive it.',
  },
  out_for_delivery: {
    tone: 'info',
    icon: 'car',
    title: 'The driver is on the way',
    message: 'Keep your phone close in case they call.',
  },
};

/** What the status of a delivery means for its customer. */
export function DeliveryStatusBanner({ delivery }) {
  return delivery.completedAt ? (
    <DeliveryOutcomeBanner delivery={delivery} />
  ) : (
    <Banner {...ACTIVE_BANNERS[delivery.status]} />
  );
}
