import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { radii } from '../../styles/theme';
import { Touchable } from '../base/Touchable';
import { AuthenticatedImage } from '../files/AuthenticatedImage';
import { Section } from '../layout/Section';

const TITLE = 'Proof of delivery';

/** The photo of a delivery, which opens in the viewer. It renders nothing without one. */
export function ProofPhoto({ delivery }) {
  const navigation = useNavigation();
  if (!delivery.photoUrl) return null;

  const file = { title: TITLE, fileUrl: delivery.photoUrl };
  return (
    <Section title={TITLE}>
      <Touchable
        aria-label="View the proof of delivery"
        onPress={() => navigation.navigate('FileViewer', file)}
      >
        <AuthenticatedImage {...file} style={styles.photo} />
      </Touchable>
    </Section>
  );
}

const styles = StyleSheet.create({ photo: { height: 180, borderRadius: radii.card } });
