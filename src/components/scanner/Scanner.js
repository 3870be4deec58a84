import { useIsFocused } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { usePlatform } from '../../context/PlatformContext';
import { createStyles } from '../../styles/createStyles';
import { IconButton } from '../base/IconButton';
import { CameraPermissionPrompt } from './CameraPermissionPrompt';
import { useIsAppActive } from './useIsAppActive';

const HEIGHTS = { regular: 132, compact: 64 };
const SHORT_WINDOW_HEIGHT = 700;

function useDefaultHeight() {
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return isKeyboardVisible || height < SHORT_WINDOW_HEIGHT ? HEIGHTS.compact : HEIGHTS.regular;
}

/**
 * A viewfinder that scans continuously. The camera runs only while its screen is focused and the
 * app is in the foreground.
 * @param {object} props
 * @param {(barcode: string) => void} props.onScan Called once each time a barcode comes into view.
 * @param {number} [props.height] By default it shrinks when the screen is short of space.
 * @param {boolean} [props.isPaused] Releases the camera, for example while the system camera is open.
 */
export function Scanner({ onScan, height, isPaused = false }) {
  const styles = useStyles();
  const { BarcodeView, useCameraPermission } = usePlatform();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const defaultHeight = useDefaultHeight();
  const [isTorchOn, setIsTorchOn] = useState(false);

  function handleScan(barcode) {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    onScan(barcode);
  }

  if (permission.status !== 'granted') {
    return (
      <View style={[styles.viewfinder, { minHeight: height ?? defaultHeight }]}>
        {permission.status && <CameraPermissionPrompt permission={permission} />}
      </View>
    );
  }

  return (
    <View style={[styles.viewfinder, { height: height ?? defaultHeight }]}>
      {isFocused && isAppActive && !isPaused && (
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

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.black,
    overflow: 'hidden',
  },
  frame: {
    alignSelf: 'stretch',
    height: '68%',
    marginHorizontal: sizes.target + spacing.md,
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
