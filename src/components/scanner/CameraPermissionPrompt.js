import { StyleSheet } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { spacing } from '../../styles/theme';
import { Button } from '../base/Button';
import { Text } from '../base/Text';
import { Stack } from '../layout/Stack';

/** @param {{ permission: import('../../platform/types').CameraPermission }} props */
export function CameraPermissionPrompt({ permission }) {
  const { openSettings } = usePlatform();
  const { canAskAgain, requestPermission } = permission;

  return (
    <Stack gap="sm" align="center" style={styles.prompt}>
      <Text variant="secondary" color="onHeaderMuted" align="center" maxFontSizeMultiplier={1.4}>
        {canAskAgain
          ? 'Use the camera to scan, or type the number.'
          : 'Camera access is off. You can still type the number.'}
      </Text>
      <Button
        compact
        variant="accent"
        icon={canAskAgain ? 'camera-outline' : 'settings-outline'}
        title={canAskAgain ? 'Allow camera' : 'Open settings'}
        onPress={() => (canAskAgain ? requestPermission() : openSettings())}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ prompt: { padding: spacing.md } });
