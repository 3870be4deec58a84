import { StyleSheet, View } from 'react-native';
import { Row } from '../layout/Row';
import { Text } from './Text';

/**
 * A label on the left and its value on the right.
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.hint] A line below the label.
 * @param {string|number} [props.value]
 * @param {boolean} [props.emphasized] For a total.
 * @param {React.ReactNode} [props.children] Replaces the value, for example with a Pill.
 */
export function DetailRow({ label, hint, value, emphasized = false, children }) {
  return (
    <Row justify="space-between">
      <View style={styles.labels}>
        <Text variant={emphasized ? 'label' : 'body'} color={emphasized ? 'text' : 'textMuted'}>
          {label}
        </Text>
        {Boolean(hint) && (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )}
      </View>
      {children ?? (
        <Text variant={emphasized ? 'heading' : 'bodyBold'} align="right">
          {value}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ labels: { maxWidth: '62%' } });
