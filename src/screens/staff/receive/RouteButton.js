import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/base/Card';
import { Icon } from '../../../components/base/Icon';
import { Text } from '../../../components/base/Text';
import { OptionSheet } from '../../../components/overlay/OptionSheet';
import { findRouteOption, ROUTE_OPTIONS } from '../../../components/warehouse/measurementValues';
import { radii, sizes } from '../../../styles/theme';

/** Shows the form's origin and mode, and opens their options. */
export function RouteButton({ control }) {
  const { field } = useController({ control, name: 'route' });
  const [isOpen, setIsOpen] = useState(false);
  const { label, icon } = findRouteOption(field.value);

  return (
    <>
      <Card
        aria-label={`Origin and mode: ${label}`}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      >
        <Icon name={icon} size={18} />
        <Text variant="bodyBold">{label}</Text>
        <Icon name="chevron-down" size={16} />
      </Card>
      <OptionSheet
        visible={isOpen}
        title="Origin and mode"
        subtitle="Stays the same for the next boxes."
        options={ROUTE_OPTIONS}
        value={field.value}
        onChange={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 0,
    borderRadius: radii.input,
  },
});
