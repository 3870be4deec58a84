import { createStyles } from '../../styles/createStyles';
import { Avatar } from '../base/Avatar';
import { Text } from '../base/Text';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';

// The header does not scroll, so its lines neither wrap nor scale fully.
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

/**
 * The name and e-mail of the signed-in user, as a child of the Header.
 * @param {{ user: import('../../services/schema').User }} props
 */
export function UserIdentity({ user }) {
  const styles = useStyles();
  return (
    <Row style={styles.identity}>
      <Avatar name={user.fullName} size={48} />
      <Stack grow gap="none">
        <Text variant="heading" color="onHeader" {...LINE_PROPS}>
          {user.fullName}
        </Text>
        <Text variant="secondary" color="onHeader" {...LINE_PROPS}>
          {user.email}
        </Text>
      </Stack>
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  identity: {
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.headerControl,
  },
}));
