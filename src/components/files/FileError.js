import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import { Button } from '../base/Button';
import { IconTile } from '../base/IconTile';
import { Text } from '../base/Text';
import { Stack } from '../layout/Stack';

/** @param {{ message: string, onRetry?: () => void }} props */
export function FileError({ message, onRetry }) {
  return (
    <Stack align="center" style={styles.container}>
      <IconTile icon="alert-circle-outline" tone="danger" />
      <Text role="alert" color="neutral" align="center">
        {message}
      </Text>
      {onRetry && <Button compact title="Try again" onPress={() => onRetry()} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ container: { padding: spacing.xl } });
