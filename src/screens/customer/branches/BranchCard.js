import { ActivityIndicator } from 'react-native';
import { Card } from '../../../components/base/Card';
import { CheckMark } from '../../../components/base/CheckMark';
import { IconText } from '../../../components/base/IconText';
import { IconTile } from '../../../components/base/IconTile';
import { Pill } from '../../../components/base/Pill';
import { Text } from '../../../components/base/Text';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { createStyles } from '../../../styles/createStyles';
import { useTheme } from '../../../styles/theme';
import { formatHours } from '../../../utils/format';

/**
 * @param {object} props Other props go to the Card.
 * @param {import('../../../services/schema').Branch} props.branch
 * @param {boolean} props.selected
 * @param {boolean} props.loading
 */
export function BranchCard({ branch, selected, loading, ...cardProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Card
      role="radio"
      aria-checked={selected}
      aria-busy={loading}
      style={selected && styles.selected}
      {...cardProps}
    >
      <Row>
        <IconTile icon="storefront-outline" tone={selected ? 'success' : 'neutral'} />
        <Row wrap gap="xs" justify="space-between" style={styles.heading}>
          <Stack gap="none" style={styles.titles}>
            <Text variant="label">{branch.name}</Text>
            <Text variant="secondary" color="textMuted">
              {branch.parish}
            </Text>
          </Stack>
          {selected && <Pill label="Default" tone="success" />}
        </Row>
        {loading ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <CheckMark checked={selected} />
        )}
      </Row>
      <Stack gap="sm">
        <IconText icon="time-outline">{formatHours(branch.hours)}</IconText>
        <IconText icon="call-outline">{branch.contactLabel}</IconText>
      </Stack>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  selected: { padding: 13, borderWidth: 2, borderColor: colors.primary },
  heading: { flex: 1 },
  titles: { maxWidth: '100%' },
}));
