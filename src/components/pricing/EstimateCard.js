import { View } from 'react-native';
import { createStyles } from '../../styles/createStyles';
import { useTheme } from '../../styles/theme';
import { formatJmd } from '../../utils/format';
import { Card } from '../base/Card';
import { Divider } from '../base/Divider';
import { Pill } from '../base/Pill';
import { Text } from '../base/Text';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { buildEstimateLines } from './estimateLines';
import { ShareBar } from './ShareBar';

/**
 * The total of an estimate and its freight, handling and duty lines.
 * @param {object} props
 * @param {import('../../services/schema').Estimate | null} [props.estimate]
 * @param {string} [props.placeholder] Replaces the total when there is no `estimate`.
 */
export function EstimateCard({ estimate, placeholder = 'Estimate unavailable' }) {
  const styles = useStyles();
  const lines = buildEstimateLines(estimate, useTheme());
  return (
    <Card>
      <View>
        <Row justify="space-between">
          <Text variant="secondary" color="textMuted">
            Total in Jamaican dollars
          </Text>
          <Pill label="Estimate" tone="warning" />
        </Row>
        <View aria-live="polite" style={styles.total}>
          {estimate ? (
            <Text variant="display" maxFontSizeMultiplier={1.3}>
              {formatJmd(estimate.totalJmd)}
            </Text>
          ) : (
            <Text variant="heading" color="textMuted">
              {placeholder}
            </Text>
          )}
        </View>
        <ShareBar lines={lines} />
      </View>
      {lines.map((line) => (
        <EstimateLine key={line.label} {...line} />
      ))}
      <Divider />
      <Text variant="secondary" color="textMuted">
        Jamaica Customs sets the final duty.
      </Text>
    </Card>
  );
}

function EstimateLine({ label, color, amountJmd, hint }) {
  const styles = useStyles();
  const amount = formatJmd(amountJmd);
  return (
    <Row accessible>
      <Stack grow gap="none">
        <Row gap="sm">
          <View style={[styles.dot, { backgroundColor: color }]} />
          <Text variant="bodyBold">{label}</Text>
        </Row>
        {Boolean(hint) && (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )}
      </Stack>
      <Text variant="label" color={amount ? 'text' : 'textMuted'} maxFontSizeMultiplier={1.4}>
        {amount || '–'}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ radii, sizes }) => ({
  total: { minHeight: sizes.target, justifyContent: 'center' },
  dot: { width: 10, height: 10, borderRadius: radii.round },
}));
