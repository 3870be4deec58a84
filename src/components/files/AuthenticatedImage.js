import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDownloadedFile } from '../../hooks/files';
import { createStyles } from '../../styles/createStyles';
import { useTheme } from '../../styles/theme';
import { Icon } from '../base/Icon';

/**
 * A cropped picture from the API. It contains no control, so it can go inside one. A failed
 * download is repeated on reconnect and on returning to the foreground.
 * @param {object} props
 * @param {string} props.fileUrl API path.
 * @param {string} props.title The accessible name.
 * @param {string} [props.mimeType]
 * @param {object} props.style Sets the size.
 */
export function AuthenticatedImage({ fileUrl, title, mimeType, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const download = useDownloadedFile({ title, fileUrl, mimeType });
  const [undecodableUri, setUndecodableUri] = useState(null);
  const uri = download.data?.uri;
  const hasFailed = download.isError || uri === undecodableUri;

  return (
    <View
      accessible
      role="img"
      aria-label={hasFailed ? `${title}, not loaded` : title}
      style={[styles.frame, style]}
    >
      {download.isPending && <ActivityIndicator aria-hidden color={colors.textMuted} />}
      {hasFailed && <Icon name="cloud-offline-outline" size={24} color="textMuted" />}
      {uri && !hasFailed && (
        <Image
          accessibilityLabel=""
          source={{ uri }}
          recyclingKey={uri}
          // The disk cache would keep a copy after sign-out.
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
          onError={() => setUndecodableUri(uri)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ tones, radii }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: tones.neutral.fill,
    overflow: 'hidden',
  },
}));
