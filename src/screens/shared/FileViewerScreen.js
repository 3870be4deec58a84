import { StyleSheet } from 'react-native';
import { FileActions } from '../../components/files/FileActions';
import { FileView } from '../../components/files/FileView';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { spacing } from '../../styles/theme';

/** @param {{ route: { params: import('../../services/files').ServerFile } }} props */
export function FileViewerScreen({ route: { params: file } }) {
  return (
    <Screen
      scroll={false}
      header={<Header back title={file.title} subtitle="Pinch or double-tap to zoom" />}
      footer={<FileActions file={file} />}
    >
      <FileView {...file} style={styles.file} />
    </Screen>
  );
}

const styles = StyleSheet.create({ file: { flex: 1, margin: spacing.sm } });
