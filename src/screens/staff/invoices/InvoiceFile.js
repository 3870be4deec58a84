import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../../components/base/IconButton';
import { FileView } from '../../../components/files/FileView';
import { spacing } from '../../../styles/theme';

const WINDOW_HEIGHT_RATIO = 0.42;

/** @param {{ file: import('../../../services/files').ServerFile }} props */
export function InvoiceFile({ file }) {
  const navigation = useNavigation();
  const { height } = useWindowDimensions();

  return (
    <View>
      <FileView {...file} style={{ height: height * WINDOW_HEIGHT_RATIO }} />
      <IconButton
        icon="expand-outline"
        tone="success"
        label="View full screen"
        style={styles.expandButton}
        onPress={() => navigation.navigate('FileViewer', file)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // At the top, because an invoice's total is usually at the bottom right.
  expandButton: { position: 'absolute', right: spacing.sm, top: spacing.sm },
});
