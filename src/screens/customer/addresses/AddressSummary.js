import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/base/Icon';
import { Text } from '../../../components/base/Text';
import { Touchable } from '../../../components/base/Touchable';
import { sizes, spacing } from '../../../styles/theme';

/** A collapsed address: one paragraph, without the customer's name. */
export function AddressSummary({ lines, customer: { fullName, accountNumber }, onExpand }) {
  const paragraph = lines.filter((line) => line !== fullName).join(', ');
  const [leadingText, ...textsAfterNumber] = paragraph.split(accountNumber);
  return (
    <Touchable aria-expanded={false} style={styles.summary} onPress={onExpand}>
      <Text style={styles.paragraph}>
        {leadingText}
        {textsAfterNumber.map((text, index) => (
          <Text key={index}>
            <Text variant="bodyBold" color="primary">
              {accountNumber}
            </Text>
            {text}
          </Text>
        ))}
      </Text>
      <Icon name="chevron-down" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  paragraph: { flex: 1 },
});
