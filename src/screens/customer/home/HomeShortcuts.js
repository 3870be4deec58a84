import { useNavigation } from '@react-navigation/native';
import { ShortcutGrid } from '../../../components/base/ShortcutGrid';
import { ShortcutTile } from '../../../components/base/ShortcutTile';
import { formatCount } from '../../../utils/format';

/** @param {{ bookableCount?: number }} props */
export function HomeShortcuts({ bookableCount }) {
  const navigation = useNavigation();
  return (
    <ShortcutGrid>
      <ShortcutTile
        title="My Addresses"
        subtitle="USA and China"
        icon="location-outline"
        onPress={() => navigation.navigate('Addresses')}
      />
      <ShortcutTile
        title="Add pre-alert"
        subtitle="Tell us what’s coming"
        icon="add-circle-outline"
        tone="info"
        onPress={() => navigation.navigate('PreAlert')}
      />
      <ShortcutTile
        title="Calculator"
        subtitle="Estimate your cost"
        icon="calculator-outline"
        tone="violet"
        onPress={() => navigation.navigate('Calculator')}
      />
      <ShortcutTile
        title="Schedule Delivery"
        subtitle={
          bookableCount ? `${formatCount(bookableCount, 'package')} ready` : 'To home or office'
        }
        icon="car-outline"
        tone="warning"
        onPress={() => navigation.navigate('ScheduleDelivery')}
      />
    </ShortcutGrid>
  );
}
