import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/base/Button';
import { Icon } from '../../../components/base/Icon';
import { IconButton } from '../../../components/base/IconButton';
import { Text } from '../../../components/base/Text';
import { TextField } from '../../../components/form/TextField';
import { Row } from '../../../components/layout/Row';
import { TrackingNumberField } from '../../../components/warehouse/TrackingNumberField';
import { getNextKeyProps } from '../../../hooks/useFormSubmit';
import { useReceiptLookup } from '../../../hooks/warehouse';
import { AlreadyReceivedNotice } from './AlreadyReceivedNotice';
import { PreAlertMatches } from './PreAlertMatches';
import { UnknownAccountNotice } from './UnknownAccountNotice';

const COMPLETE_ACCOUNT_NUMBER = /(\d\D*){6}/;
const NO_MATCHES = { preAlerts: [], receivedPackages: [] };

/**
 * The tracking and account numbers of a label, with what the server knows about each.
 * @param {object} props
 * @param {import('react-hook-form').UseFormReturn} props.form
 * @param {import('../../../services/schema').ReceiptLookup} [props.trackingLookup]
 * @param {() => void} props.onDiscard
 */
export function LabelFields({ form, trackingLookup = NO_MATCHES, onDiscard }) {
  const { control } = form;
  const [trackingNumber, accountNumber, weightLb] = useWatch({
    control,
    name: ['trackingNumber', 'accountNumber', 'weightLb'],
  });
  const { lookup: accountLookup, isError } = useReceiptLookup('accountNumber', accountNumber);
  const { preAlerts, receivedPackages } = trackingLookup;
  const customer = accountLookup?.customer;
  // A shorter number is still being typed, unless the clerk has moved on to the weight.
  const isAccountEntered = COMPLETE_ACCOUNT_NUMBER.test(accountNumber) || weightLb !== '';
  const offeredPreAlert = accountNumber === '' && preAlerts.length === 1 ? preAlerts[0] : null;

  function fillAccountNumber(offeredNumber) {
    form.setValue('accountNumber', offeredNumber);
    form.setFocus('weightLb');
  }

  // The usual offer goes inside the field, where the keyboard cannot cover it.
  function renderAccountSuffix() {
    if (!offeredPreAlert) return customer && <CustomerName name={customer.fullName} />;
    return (
      <Button
        compact
        variant="soft"
        title={`Use ${offeredPreAlert.accountNumber}`}
        style={styles.fieldButton}
        onPress={() => fillAccountNumber(offeredPreAlert.accountNumber)}
      />
    );
  }

  return (
    <>
      <TrackingNumberField
        control={control}
        placeholder="Scan or type"
        suffix={
          trackingNumber !== '' && (
            <IconButton
              icon="close-circle"
              label="Clear this box"
              style={styles.fieldButton}
              onPress={onDiscard}
            />
          )
        }
        {...getNextKeyProps(form, 'accountNumber')}
      />
      {receivedPackages.length > 0 && (
        <AlreadyReceivedNotice
          form={form}
          receivedPackages={receivedPackages}
          onDiscard={onDiscard}
        />
      )}
      <TextField
        control={control}
        name="accountNumber"
        label="Account number"
        placeholder="As on the label"
        hint={isError && 'We couldn’t look up this number. Check it against the label.'}
        inputMode="numeric"
        autoComplete="off"
        suffix={renderAccountSuffix()}
        {...getNextKeyProps(form, 'weightLb')}
      />
      {customer === null && isAccountEntered && (
        <UnknownAccountNotice preAlerts={preAlerts} receivedPackages={receivedPackages} />
      )}
      <PreAlertMatches
        preAlerts={preAlerts}
        customer={customer}
        isOfferedInField={offeredPreAlert !== null}
        onUseAccount={fillAccountNumber}
      />
    </>
  );
}

function CustomerName({ name }) {
  return (
    <Row gap="sm" aria-live="polite" style={styles.customer}>
      <Text variant="secondaryBold" color="primary" align="right" numberOfLines={2}>
        {name}
      </Text>
      <Icon name="checkmark-circle" color="primary" />
    </Row>
  );
}

const styles = StyleSheet.create({
  fieldButton: { marginRight: -10 },
  customer: { maxWidth: '60%' },
});
