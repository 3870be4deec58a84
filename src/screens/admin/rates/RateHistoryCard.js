import { useWindowDimensions, View } from 'react-native';
import { Divider } from '../../../components/base/Divider';
import { IconTile } from '../../../components/base/IconTile';
import { Stat } from '../../../components/base/Stat';
import { Row } from '../../../components/layout/Row';
import { SERVICES } from '../../../constants/services';
import { formatNumber } from '../../../utils/format';
import { formatDateWithYear } from '../../../utils/formatDate';
import { SummaryCard } from '../SummaryCard';
import { listRateFields } from './rateFields';

const PERIOD_STATUSES = {
  scheduled: { label: 'Scheduled', tone: 'info', icon: 'calendar-outline' },
  current: { label: 'In force', tone: 'success', icon: 'pricetags-outline' },
  past: { label: 'Past', tone: 'neutral', icon: 'time-outline' },
};
const MIN_COLUMN_WIDTH = 96;

/** @param {{ card: import('../../../services/rates').RateHistoryEntry, onPress?: () => void }} props */
export function RateHistoryCard({ card, onPress }) {
  const { fontScale } = useWindowDimensions();
  const status = PERIOD_STATUSES[card.period];
  const fields = Object.values(listRateFields(card.mode)).flat();

  return (
    <SummaryCard
      leading={<IconTile icon={status.icon} tone={status.tone} />}
      title={`From ${formatDateWithYear(card.effectiveFrom)}`}
      subtitle={SERVICES[card.mode].rateLabel}
      status={status}
      onPress={onPress}
    >
      <Divider />
      <Row wrap align="flex-start">
        {fields.map(({ name, label, prefix = '', suffix = '' }) => (
          <View
            key={name}
            style={{ flexGrow: 1, width: '30%', minWidth: MIN_COLUMN_WIDTH * fontScale }}
          >
            <Stat label={label} value={`${prefix}${formatNumber(card[name])}${suffix}`} />
          </View>
        ))}
      </Row>
    </SummaryCard>
  );
}
