import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/base/Button';
import { Card } from '../../../components/base/Card';
import { Divider } from '../../../components/base/Divider';
import { IconButton } from '../../../components/base/IconButton';
import { TextField } from '../../../components/form/TextField';
import { Section } from '../../../components/layout/Section';
import { useConfirm } from '../../../components/overlay/ConfirmProvider';
import { getNextKeyProps } from '../../../hooks/useFormSubmit';

const MAX_LINE_COUNT = 10;
const LABEL_RULES = { maxLength: { value: 50, message: 'Use 50 characters or fewer.' } };
const TEXT_RULES = {
  maxLength: { value: 200, message: 'Use 200 characters or fewer.' },
  validate: (text) => Boolean(text.trim()) || 'Fill in this line, or remove it.',
};

/** The form's `lines`, each a `text` with the `label` of the checkout field that it belongs in. */
export function AddressLineFields({ form }) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const [areLabelsEditable, setAreLabelsEditable] = useState(false);

  function addLine() {
    setAreLabelsEditable(true);
    append({ label: '', text: '' });
  }

  return (
    <Section
      title="Address"
      actionLabel={areLabelsEditable ? undefined : 'Edit labels'}
      onAction={() => setAreLabelsEditable(true)}
    >
      <Card>
        {fields.map(({ id, placeholder }, index) => (
          <AddressLineField
            key={id}
            control={form.control}
            index={index}
            isLabelEditable={areLabelsEditable}
            placeholder={placeholder}
            onRemove={() => remove(index)}
            {...(index < fields.length - 1 && getNextKeyProps(form, `lines.${index + 1}.text`))}
          />
        ))}
        <Button
          compact
          variant="soft"
          icon="add"
          title="Add a line"
          disabledReason={
            fields.length >= MAX_LINE_COUNT && `An address has up to ${MAX_LINE_COUNT} lines.`
          }
          onPress={addLine}
        />
      </Card>
    </Section>
  );
}

function AddressLineField({ control, index, isLabelEditable, onRemove, ...inputProps }) {
  const confirm = useConfirm();
  const name = `lines.${index}`;
  const [label, text] = useWatch({ control, name: [`${name}.label`, `${name}.text`] });
  const ordinalLabel = `Line ${index + 1}`;

  async function confirmRemoval() {
    const question = {
      title: 'Remove this line?',
      message: text,
      confirmLabel: 'Remove line',
      destructive: true,
    };
    if (!text || (await confirm(question))) onRemove();
  }

  return (
    <>
      {isLabelEditable && (
        <TextField
          control={control}
          name={`${name}.label`}
          label={`${ordinalLabel} label`}
          placeholder="The field’s name at checkout"
          rules={LABEL_RULES}
          returnKeyType="done"
        />
      )}
      <TextField
        control={control}
        name={`${name}.text`}
        label={(!isLabelEditable && label) || ordinalLabel}
        rules={TEXT_RULES}
        autoCorrect={false}
        suffix={
          <IconButton
            icon="trash-outline"
            label={`Remove line ${index + 1}`}
            style={styles.remove}
            onPress={confirmRemoval}
          />
        }
        {...inputProps}
      />
      {isLabelEditable && <Divider />}
    </>
  );
}

const styles = StyleSheet.create({ remove: { marginRight: -10 } });
