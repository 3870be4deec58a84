import { useIsFocused } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { createStyles } from '../../styles/createStyles';
import { IconButton } from '../base/IconButton';
import { CameraPermissionPrompt } from './CameraPermissionPrompt';
import { useIsAppActive } from './useIsAppActive';

/**
 * A viewfinder that scans continuously. The camera runs only while its screen is focused and the
 * app is in the foreground.
 * @param {object} props
 * @param {(barcode: string) => void} props.onScan Called once each time a barcode comes into view.
 * @param {number} [props.height]
 */
export function Scanner({ onScan, height = 132 }) {
  const styles = useStyles();
  const { BarcodeView, useCameraPermission } = usePlatform();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [isTorchOn, setIsTorchOn] = useState(false);

  function handleScan(barcode) {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    onScan(barcode);
  }

  if (permission.status !== 'granted') {
    return (
      <View style={[styles.viewfinder, { minHeight: height }]}>
        {permission.status && <CameraPermissionPrompt permission={permission} />}
      </View>
    );
  }

  return (
    <View style={[styles.viewfinder, { height }]}>
      {isFocused && isAppActive && (
        <BarcodeView isTorchOn={isTorchOn} style={StyleSheet.absoluteFill} onScan={handleScan} />
      )}
      <View style={styles.frame} />
      <IconButton
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
        color={isTorchOn ? 'onAccent' : 'onHeader'}
        style={[styles.torch, isTorchOn && styles.torchOn]}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.black,
    overflow: 'hidden',
  },
  frame: {
    width: '69%',
    height: '68%',
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.tile,
    pointerEvents: 'none',
  },
  torch: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.brandRaised,
  },
  torchOn: { backgroundColor: colors.accent },
}));
