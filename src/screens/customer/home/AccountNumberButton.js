import { useNavigation } from '@react-navigation/native';
import { Icon } from '../../../components/base/Icon';
import { Text } from '../../../components/base/Text';
import { Touchable } from '../../../components/base/Touchable';
import { createStyles } from '../../../styles/createStyles';
import { useBreakpoints } from '../../../styles/useBreakpoints';

export function AccountNumberButton({ accountNumber }) {
  const styles = useStyles();
  const navigation = useNavigation();
  // In a narrow window, the customer's name needs the width of the icon.
  const { isNarrow } = useBreakpoints();
  return (
    <Touchable
      aria-label={`Pickup pass, account ${accountNumber}`}
      style={styles.button}
      onPress={() => navigation.navigate('PickupPass')}
    >
      {!isNarrow && <Icon name="qr-code-outline" size={16} color="onAccent" />}
      <Text variant="secondaryBold" color="onAccent" maxFontSizeMultiplier={1.2}>
        {accountNumber}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  button: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
