import { Banner } from '../../../components/base/Banner';
import { Card } from '../../../components/base/Card';
import { IconButton } from '../../../components/base/IconButton';
import { ListCard } from '../../../components/base/ListCard';
import { ListRow } from '../../../components/base/ListRow';
import { Stat } from '../../../components/base/Stat';
import { Row } from '../../../components/layout/Row';
import { useBranches } from '../../../hooks/branches';
import { callPhone, composeEmail } from '../../../utils/contactLinks';
import { copyText } from '../../../utils/copyText';
import { formatPhone, formatTrn } from '../../../utils/format';
import { formatDate, formatDateWithYear } from '../../../utils/formatDate';

/** @param {{ customer: import('../../../services/schema').User }} props */
export function CustomerProfile({ customer }) {
  const { phone, email, trn, deletionDueDate } = customer;
  const { data: branches } = useBranches();
  const branch = branches?.find(({ id }) => id === customer.defaultBranchId);

  return (
    <>
      {deletionDueDate && (
        <Banner
          tone="warning"
          title="Asked to delete their data"
          message={`Due by ${formatDate(deletionDueDate)}`}
        />
      )}
      <ListCard>
        <ListRow
          icon="call-outline"
          title={formatPhone(phone)}
          subtitle="Call"
          onPress={() => callPhone(phone)}
        />
        <ListRow
          icon="mail-outline"
          tone="info"
          title={email}
          subtitle="Send an e-mail"
          onPress={() => composeEmail(email)}
        />
        <ListRow
          icon="id-card-outline"
          tone={trn ? 'violet' : 'warning'}
          title={trn ? formatTrn(trn) : 'No TRN on file'}
          subtitle={trn ? 'TRN' : 'Needed to clear dutiable goods'}
          action={
            trn !== '' && (
              <IconButton
                icon="copy-outline"
                label="Copy TRN"
                onPress={() => copyText(trn, 'TRN')}
              />
            )
          }
        />
      </ListCard>
      <Card>
        <Row wrap>
          <Stat label="Parish" value={customer.parish} />
          {branch && <Stat label="Branch" value={branch.name} />}
          <Stat label="Joined" value={formatDateWithYear(customer.createdAt)} />
        </Row>
      </Card>
    </>
  );
}
