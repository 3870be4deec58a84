import { StyleSheet } from 'react-native';
import { useDownloadedFile, useSaveFile, useShareFile } from '../../hooks/files';
import { Button } from '../base/Button';
import { Text } from '../base/Text';
import { Row } from '../layout/Row';

/**
 * The Download and Share buttons of a file, for a Screen's footer.
 * @param {{ file: import('../../services/files').ServerFile }} props
 */
export function FileActions({ file }) {
  const { data: localFile, isError } = useDownloadedFile(file);
  const save = useSaveFile();
  const share = useShareFile();
  return (
    <>
      <Row wrap gap="sm">
        <Button
          variant="soft"
          icon="download-outline"
          title="Download"
          disabled={!localFile}
          loading={save.isPending}
          style={styles.button}
          onPress={() => save.mutate(localFile)}
        />
        <Button
          icon="share-outline"
          title="Share"
          disabled={!localFile}
          loading={share.isPending}
          style={styles.button}
          onPress={() => share.mutate(localFile)}
        />
      </Row>
      {isError && (
        <Text variant="caption" color="textMuted" align="center">
          Available once the file has loaded.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
