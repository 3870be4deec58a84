import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { createStyles } from '../../styles/createStyles';
import { Text } from '../base/Text';
import { MessageAttachment } from './MessageAttachment';
import { ReferenceChip } from './ReferenceChip';

/** The package, the attachment and the text of a stored or an outgoing message. */
export function MessageBubble({ message, isOwn }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const packageRoute =
    useSession().user.role === 'customer' ? 'PackageDetail' : 'StaffPackageDetail';
  const { text, packageId, packageLabel } = message;
  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.other]}>
      {packageId && (
        <ReferenceChip
          icon="cube-outline"
          tone="success"
          title={packageLabel}
          subtitle="View package"
          onPress={() => navigation.navigate(packageRoute, { packageId })}
        />
      )}
      <MessageAttachment message={message} />
      {text !== '' && (
        <Text selectable color={isOwn ? 'white' : 'text'} style={styles.text}>
          {text}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  bubble: {
    maxWidth: '84%',
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  own: {
    borderBottomRightRadius: spacing.xs,
    borderColor: colors.brand,
    backgroundColor: colors.brand,
  },
  other: {
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { paddingHorizontal: 10, paddingVertical: 6 },
}));
