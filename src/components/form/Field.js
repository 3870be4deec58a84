import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { IconText } from '../base/IconText';
import { Text } from '../base/Text';

/**
 * The props of every field that is bound to react-hook-form.
 * @typedef {object} FieldProps
 * @property {import('react-hook-form').Control} control
 * @property {string} name
 * @property {import('react-hook-form').RegisterOptions} [rules]
 * @property {string} label
 * @property {string} [hint]
 */

/**
 * A label above a control, with the error, or else the hint, below it.
 * @param {{ label?: string, hint?: string, error?: string, style?: object }} props
 */
export function Field({ label, hint, error, style, children }) {
  // iOS ignores `aria-live`.
  useEffect(() => {
    if (error && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(error, { queue: true });
    }
  }, [error]);

  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && <Text variant="secondaryBold">{label}</Text>}
      {children}
      {Boolean(error) && (
        <View accessible role="alert" aria-live="polite">
          <IconText icon="alert-circle" color="danger">
            {error}
          </IconText>
        </View>
      )}
      {!error && Boolean(hint) && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
