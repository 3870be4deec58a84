import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/base/Banner';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { PackagePhoto } from '../packages/PackagePhoto';

/**
 * Asks the reviewer to verify an owner whom only a pre-alert identified.
 * @param {{ parcel: import('../../../services/schema').Package }} props
 */
export function LabelComparison({ parcel: { photoUrl } }) {
  return (
    <Row gap="sm">
      <Stack grow>
        <Banner
          tone="warning"
          title="Matched by pre-alert only"
          message={
            photoUrl
              ? 'Check that the label photo and the invoice agree.'
              : 'There is no label photo. Check that the invoice belongs to this box.'
          }
        />
      </Stack>
      {photoUrl && <PackagePhoto photoUrl={photoUrl} style={styles.photo} />}
    </Row>
  );
}

const styles = StyleSheet.create({ photo: { width: 84, height: 84 } });
