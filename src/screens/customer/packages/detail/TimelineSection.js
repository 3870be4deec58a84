import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Text } from '../../../../components/base/Text';
import { Touchable } from '../../../../components/base/Touchable';
import { AuthenticatedImage } from '../../../../components/files/AuthenticatedImage';
import { Section } from '../../../../components/layout/Section';
import { Timeline } from '../../../../components/packages/Timeline';
import { spacing } from '../../../../styles/theme';

function WarehousePhotoButton({ photoUrl }) {
  const navigation = useNavigation();
  const file = { title: 'Warehouse photo', fileUrl: photoUrl };
  return (
    <Touchable
      aria-label="View photo from the warehouse"
      style={styles.button}
      onPress={() => navigation.navigate('FileViewer', file)}
    >
      <AuthenticatedImage {...file} style={styles.thumbnail} />
      <Text variant="bodyBold" color="primary">
        View photo
      </Text>
    </Touchable>
  );
}

export function TimelineSection({ parcel: { events, origin, closedAt, photoUrl } }) {
  const receiptEvent = events.find(({ status }) => status === 'received_warehouse');
  return (
    <Section title="Timeline">
      <Timeline
        events={events}
        origin={origin}
        closedAt={closedAt}
        renderAction={(event) =>
          event === receiptEvent && photoUrl && <WarehousePhotoButton photoUrl={photoUrl} />
        }
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
  },
  thumbnail: { width: 72, height: 54 },
});
