import { useForm, useWatch } from 'react-hook-form';
import { Banner } from '../../../components/base/Banner';
import { Card } from '../../../components/base/Card';
import { TextField } from '../../../components/form/TextField';
import { Section } from '../../../components/layout/Section';
import { getWarehouseService } from '../../../constants/services';
import { useSaveWarehouseAddress } from '../../../hooks/warehouseAddresses';
import { showSuccessToast } from '../../../utils/toast';
import { WarehouseAddressCard } from '../../customer/addresses/WarehouseAddressCard';
import { EditorScreen } from '../EditorScreen';
import { AddressLineFields } from './AddressLineFields';
import {
  buildAddressInput,
  buildAddressValues,
  fillPlaceholders,
  hasAccountPlaceholder,
  PREVIEW_CUSTOMER,
} from './addressTemplate';

/** Edits `route.params.address`. */
export function WarehouseAddressFormScreen({ route }) {
  const form = useForm({ defaultValues: buildAddressValues(route.params.address) });
  const saveMutation = useSaveWarehouseAddress();
  const address = buildAddressInput(useWatch({ control: form.control }));
  const hasAccountNumber = hasAccountPlaceholder(address.lines);
  const title = `${getWarehouseService(address.id).label} address`;

  return (
    <EditorScreen
      title={title}
      form={form}
      mutation={saveMutation}
      toVariables={buildAddressInput}
      saveLabel="Save address"
      disabledReason={!hasAccountNumber && 'Add {ACCOUNT} to a line to save.'}
      onSaved={() => showSuccessToast(`${title} saved`)}
    >
      {hasAccountNumber ? (
        <Banner message="{ACCOUNT} becomes each customer’s account number, and {NAME} their name." />
      ) : (
        <Banner
          tone="danger"
          message="Put {ACCOUNT} in one of the lines, so that the warehouse can tell whose package it is."
        />
      )}
      <AddressLineFields form={form} />
      <Card>
        <TextField
          multiline
          control={form.control}
          name="notes"
          label="Notes for customers (optional)"
          placeholder="For example: the dock’s opening hours"
        />
      </Card>
      <Section title="What customers see">
        <WarehouseAddressCard
          initiallyExpanded
          address={{ ...address, lines: address.lines.map(fillPlaceholders) }}
          customer={PREVIEW_CUSTOMER}
        />
      </Section>
    </EditorScreen>
  );
}
