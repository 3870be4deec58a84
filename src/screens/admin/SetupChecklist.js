import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/base/Card';
import { ListRow } from '../../components/base/ListRow';
import { Pill } from '../../components/base/Pill';
import { ProgressBar } from '../../components/base/ProgressBar';
import { Text } from '../../components/base/Text';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { useSetupStatus } from '../../hooks/setup';
import { spacing } from '../../styles/theme';
import { EDITOR_LINKS } from './editorLinks';

/** @param {import('../../services/schema').SetupStatus} status */
function listSteps(status) {
  return [
    { ...EDITOR_LINKS.branches, isDone: status.hasBranch },
    { ...EDITOR_LINKS.warehouseAddresses, isDone: status.hasWarehouseAddresses },
    { ...EDITOR_LINKS.rateCards, subtitle: 'For air, sea and China', isDone: status.hasRateCards },
    { ...EDITOR_LINKS.deliveryFees, isDone: status.hasDeliveryFees },
    { ...EDITOR_LINKS.certificate, isDone: status.hasCertificate },
  ];
}

/** The steps of a new installation. It renders nothing unless an admin has a step left. */
export function SetupChecklist() {
  const navigation = useNavigation();
  const { data: status } = useSetupStatus();
  const steps = status ? listSteps(status) : [];
  const doneCount = steps.filter((step) => step.isDone).length;
  if (doneCount === steps.length) return null;

  return (
    <Card style={styles.card}>
      <Stack gap="xs">
        <Row wrap gap="xs" justify="space-between">
          <Text role="heading" aria-level={2} variant="heading">
            Finish setting up
          </Text>
          <Pill tone="warning" label={`${doneCount} of ${steps.length} done`} />
        </Row>
        <Text variant="secondary" color="textMuted">
          {status.hasBranch
            ? 'Complete these before you invite customers.'
            : 'Start with a branch: customers need one to register.'}
        </Text>
      </Stack>
      <ProgressBar label="Set-up progress" progress={doneCount / steps.length} />
      <Stack gap="none">
        {steps.map(({ route, isDone, ...rowProps }) => (
          <ListRow
            key={route}
            {...rowProps}
            trailing={isDone ? <Pill tone="success" icon="checkmark" label="Done" /> : undefined}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.xs } });
