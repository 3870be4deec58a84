import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/base/Banner';
import { Divider } from '../../../components/base/Divider';
import { Icon } from '../../../components/base/Icon';
import { Text } from '../../../components/base/Text';
import { Touchable } from '../../../components/base/Touchable';
import { Stack } from '../../../components/layout/Stack';
import { sizes, spacing } from '../../../styles/theme';
import { copyText } from '../../../utils/copyText';

/** An expanded address: a copy button for each line, then the company's notes. */
export function AddressLines({ address: { lines, labels, notes }, accountNumber }) {
  return (
    <Stack gap="xs" style={styles.container}>
      <Divider />
      <View>
        {lines.map((line, index) => (
          <AddressLine
            key={index}
            line={line}
            label={labels[index] || `Line ${index + 1}`}
            highlighted={line.includes(accountNumber)}
          />
        ))}
      </View>
      {Boolean(notes) && (
        <View style={styles.notes}>
          <Banner tone="neutral" message={notes} />
        </View>
      )}
    </Stack>
  );
}

function AddressLine({ line, label, highlighted }) {
  return (
    <Touchable
      aria-label={`Copy ${label}: ${line}`}
      style={styles.line}
      onPress={() => copyText(line, label)}
    >
      <Stack grow gap="none">
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="label" color={highlighted ? 'primary' : 'text'}>
          {line}
        </Text>
      </Stack>
      <Icon name="copy-outline" color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.md },
  line: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  notes: { marginBottom: spacing.sm },
});
