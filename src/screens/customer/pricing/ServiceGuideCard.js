import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/base/Button';
import { Card } from '../../../components/base/Card';
import { IconText } from '../../../components/base/IconText';
import { IconTile } from '../../../components/base/IconTile';
import { Text } from '../../../components/base/Text';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { SERVICES } from '../../../constants/services';

const GUIDES = {
  air_usa: {
    suitedCargo: 'Small, light and urgent items',
    features: ['Leaves our Florida warehouse weekly', 'Delivered 24 to 72 hours after clearance'],
  },
  sea_usa: {
    suitedCargo: 'Heavy and bulky items',
    features: ['Barrels, boxes and commercial cargo', 'The lower-cost option, priced by size'],
  },
  china: {
    suitedCargo: 'Goods from Chinese marketplaces',
    features: ['Shop on Taobao, 1688 and Alibaba', 'Priced by weight, by air or by sea'],
  },
};

/** @param {{ mode: import('../../../services/schema').RateMode }} props */
export function ServiceGuideCard({ mode }) {
  const navigation = useNavigation();
  const { icon, tone, rateLabel } = SERVICES[mode];
  const { suitedCargo, features } = GUIDES[mode];
  return (
    <Card>
      <Row>
        <IconTile icon={icon} tone={tone} />
        <Stack grow gap="none">
          <Text variant="label">{rateLabel}</Text>
          <Text variant="secondary" color="textMuted">
            {suitedCargo}
          </Text>
        </Stack>
      </Row>
      <Stack gap="sm">
        {features.map((feature) => (
          <IconText key={feature} icon="checkmark-circle-outline" color="text">
            {feature}
          </IconText>
        ))}
      </Stack>
      <Button
        compact
        variant="soft"
        icon="calculator-outline"
        title={`Estimate for ${rateLabel}`}
        onPress={() => navigation.navigate('Calculator', { mode }, { pop: true })}
      />
    </Card>
  );
}
