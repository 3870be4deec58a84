import { useWindowDimensions, View } from 'react-native';
import { IconTile } from '../../../components/base/IconTile';
import { ListCard } from '../../../components/base/ListCard';
import { Text } from '../../../components/base/Text';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { SERVICES } from '../../../constants/services';
import { spacing } from '../../../styles/theme';
import { formatJmd, formatNumber } from '../../../utils/format';
import { formatDateWithYear } from '../../../utils/formatDate';

const LABEL_WIDTH = 96;
const COLUMN_WIDTH = 76;
const MAX_CELL_FONT_SCALE = 1.4;
const UNITS = { per_lb: 'per lb', per_cuft: 'per cu ft' };

const ROWS = [
  { label: 'First unit', formatCell: (card) => formatJmd(card.firstUnitJmd) },
  { label: 'Each extra unit', formatCell: (card) => formatJmd(card.additionalUnitJmd) },
  { label: 'Minimum', formatCell: (card) => formatJmd(card.minChargeJmd) },
  { label: 'Handling', formatCell: (card) => formatJmd(card.handlingJmd) },
  { label: 'Duty rate', formatCell: (card) => `${formatNumber(card.dutyRatePct)}%` },
  {
    label: 'Duty-free limit',
    formatCell: ({ dutyFreeLimitUsd }) =>
      dutyFreeLimitUsd > 0 ? `US$${formatNumber(dutyFreeLimitUsd)}` : 'None',
  },
  { label: 'US$1 equals', formatCell: (card) => formatJmd(card.usdToJmd) },
];

const cellProps = { align: 'center', maxFontSizeMultiplier: MAX_CELL_FONT_SCALE };

/** @param {{ rateCards: import('../../../services/schema').RateCard[] }} props One column each. */
export function RateTable({ rateCards }) {
  const effectiveDates = rateCards.map((card) => card.effectiveFrom).sort();
  return (
    <ListCard>
      <TableRow>
        {rateCards.map((card) => (
          <ColumnHeader key={card.mode} card={card} />
        ))}
      </TableRow>
      {ROWS.map((row) => (
        <RateRow key={row.label} rateCards={rateCards} {...row} />
      ))}
      <Text variant="caption" color="textMuted" style={{ paddingVertical: spacing.md }}>
        A unit is 1 lb or 1 cu ft. In effect since {formatDateWithYear(effectiveDates.at(-1))}.
      </Text>
    </ListCard>
  );
}

function ColumnHeader({ card }) {
  const { icon, tone, rateLabel } = SERVICES[card.mode];
  return (
    <Stack accessible grow gap="xs" align="center">
      <IconTile icon={icon} tone={tone} />
      <View>
        <Text variant="bodyBold" {...cellProps}>
          {rateLabel}
        </Text>
        <Text variant="caption" color="textMuted" {...cellProps}>
          {UNITS[card.basis]}
        </Text>
      </View>
    </Stack>
  );
}

function RateRow({ rateCards, label, formatCell }) {
  const namedCells = rateCards.map(
    (card) => `${SERVICES[card.mode].rateLabel} ${formatCell(card)}`,
  );
  return (
    <TableRow
      accessible
      role="group"
      aria-label={`${label}: ${namedCells.join(', ')}`}
      label={label}
    >
      {rateCards.map((card) => (
        <Stack key={card.mode} grow>
          <Text variant="bodyBold" {...cellProps}>
            {formatCell(card)}
          </Text>
        </Stack>
      ))}
    </TableRow>
  );
}

/** On a narrow screen or with large text, the cells of every row wrap below its label. */
function TableRow({ label, children: cells, ...rowProps }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap gap="none" style={{ paddingVertical: spacing.md }} {...rowProps}>
      <Text variant="secondary" color="textMuted" style={{ width: LABEL_WIDTH * fontScale }}>
        {label}
      </Text>
      <Row gap="none" style={{ flexGrow: 1, width: COLUMN_WIDTH * cells.length }}>
        {cells}
      </Row>
    </Row>
  );
}
