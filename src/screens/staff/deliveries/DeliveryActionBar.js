import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/base/Button';
import { IconButton } from '../../../components/base/IconButton';
import { Text } from '../../../components/base/Text';
import { formatSlot } from '../../../components/delivery/deliveryFormat';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { ActionSheet } from '../../../components/overlay/ActionSheet';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { CallCustomerButton } from './CallCustomerButton';
import { useStaffActions } from './useStaffActions';

const ACTIONS = {
  confirm: { title: 'Confirm', variant: 'soft' },
  dispatch: { title: 'Mark out for delivery', variant: 'soft', icon: 'car-outline' },
  deliver: { title: 'Mark delivered', variant: 'primary' },
  return: { title: 'Back at branch', variant: 'soft' },
  cancel: { title: 'Cancel delivery', icon: 'close-circle-outline' },
};

/** The `allowedActions` of a delivery: the first and `fail` as buttons, the others in a menu. */
export function DeliveryActionBar({ delivery }) {
  const isOnline = useIsOnline();
  const { startAction, isPending } = useStaffActions(delivery);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [mainAction, ...otherActions] = delivery.allowedActions;
  const menuActions = otherActions
    .filter((action) => action !== 'fail')
    .map((action) => ({
      title: ACTIONS[action].title,
      icon: ACTIONS[action].icon,
      destructive: action === 'cancel',
      onPress: () => startAction(action),
    }));

  return (
    <Stack gap="sm">
      <Row wrap gap="sm">
        <CallCustomerButton customer={delivery.customer} />
        {menuActions.length > 0 && (
          <IconButton
            icon="ellipsis-horizontal"
            label="More actions"
            tone="neutral"
            disabled={!isOnline || isPending}
            onPress={() => setIsMenuOpen(true)}
          />
        )}
        {otherActions.includes('fail') && (
          <Button
            compact
            variant="danger"
            title="Failed"
            disabled={!isOnline}
            onPress={() => startAction('fail')}
          />
        )}
        <Button
          compact
          title={ACTIONS[mainAction].title}
          variant={ACTIONS[mainAction].variant}
          loading={isPending}
          disabled={!isOnline}
          style={styles.mainButton}
          onPress={() => startAction(mainAction)}
        />
      </Row>
      {!isOnline && (
        <Text variant="caption" color="textMuted" align="center">
          Connect to update this delivery.
        </Text>
      )}
      <ActionSheet
        visible={isMenuOpen}
        title={delivery.customer.fullName}
        subtitle={formatSlot(delivery)}
        actions={menuActions}
        onClose={() => setIsMenuOpen(false)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ mainButton: { flexGrow: 1, maxWidth: '100%' } });
