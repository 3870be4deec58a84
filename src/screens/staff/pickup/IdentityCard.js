import { Avatar } from '../../../components/base/Avatar';
import { Card } from '../../../components/base/Card';
import { Divider } from '../../../components/base/Divider';
import { IconText } from '../../../components/base/IconText';
import { Text } from '../../../components/base/Text';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { formatPhone, joinDetails } from '../../../utils/format';

const MAX_TITLE_LENGTH = 24;

/** The account holder's name, large enough to compare with an ID. */
export function IdentityCard({ customer }) {
  return (
    <Card>
      <Row>
        <Avatar name={customer.fullName} size={56} />
        <Stack grow gap="none">
          <Text
            role="heading"
            aria-level={2}
            variant={customer.fullName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          >
            {customer.fullName}
          </Text>
          <Text color="textMuted">
            {joinDetails(
              customer.accountNumber,
              customer.companyName || formatPhone(customer.phone),
            )}
          </Text>
        </Stack>
      </Row>
      <Divider />
      <IconText icon="id-card-outline" color="info">
        Check this name against a photo ID.
      </IconText>
    </Card>
  );
}
