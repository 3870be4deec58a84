import { useMutation } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '../../../components/base/Banner';
import { Button } from '../../../components/base/Button';
import { Card } from '../../../components/base/Card';
import { IconButton } from '../../../components/base/IconButton';
import { IconTile } from '../../../components/base/IconTile';
import { ListCard } from '../../../components/base/ListCard';
import { ListRow } from '../../../components/base/ListRow';
import { Text } from '../../../components/base/Text';
import { formatCoordinates } from '../../../components/delivery/deliveryFormat';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { usePlatform } from '../../../context/PlatformContext';

/** The `lat` and `lng` values of `form`. Location permission is requested only by its button. */
export function LocationPinCard({ form }) {
  const { location, openSettings } = usePlatform();
  const [lat, lng] = useWatch({ control: form.control, name: ['lat', 'lng'] });
  const pinMutation = useMutation({
    mutationFn: () => location.getCoordinates(),
    onSuccess: setPin,
  });
  const { error } = pinMutation;

  function setPin(coordinates) {
    form.setValue('lat', coordinates.lat, { shouldDirty: true });
    form.setValue('lng', coordinates.lng, { shouldDirty: true });
  }

  if (lat !== null && lng !== null) {
    return (
      <ListCard>
        <ListRow
          icon="navigate"
          title="Location pinned"
          subtitle={formatCoordinates({ lat, lng })}
          action={
            <IconButton
              icon="close"
              label="Remove pin"
              tone="neutral"
              onPress={() => setPin({ lat: null, lng: null })}
            />
          }
        />
      </ListCard>
    );
  }
  return (
    <Card>
      {error ? (
        <View accessible role="alert">
          <Banner
            tone="warning"
            title="No pin added"
            message={`${error.message} You can save the address without a pin.`}
          />
        </View>
      ) : (
        <Row>
          <IconTile icon="navigate-outline" tone="info" />
          <Stack grow gap="none">
            <Text variant="label">At this address now?</Text>
            <Text variant="secondary" color="textMuted">
              An optional pin leads the driver to your gate.
            </Text>
          </Stack>
        </Row>
      )}
      <Button
        compact
        variant="soft"
        icon="locate-outline"
        title="Pin my location"
        loading={pinMutation.isPending}
        onPress={() => pinMutation.mutate()}
      />
      {error?.canAskAgain === false && (
        <Button
          compact
          variant="neutral"
          icon="settings-outline"
          title="Open settings"
          onPress={() => openSettings()}
        />
      )}
    </Card>
  );
}
