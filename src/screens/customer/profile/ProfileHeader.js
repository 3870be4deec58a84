import { Avatar } from '../../../components/base/Avatar';
import { Text } from '../../../components/base/Text';
import { Header } from '../../../components/layout/Header';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { createStyles } from '../../../styles/createStyles';
import { AccountNumberButton } from '../home/AccountNumberButton';

// The header does not scroll, so its lines neither wrap nor scale fully.
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

/** @param {{ user: import('../../../services/schema').User }} props */
export function ProfileHeader({ user }) {
  const styles = useStyles();
  return (
    <Header title="Profile" actions={<AccountNumberButton accountNumber={user.accountNumber} />}>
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
    </Header>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  identity: {
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.headerControl,
  },
}));
