import { useState } from 'react';
import { OptionSheet } from '../overlay/OptionSheet';
import { Chip } from './Chip';

/**
 * A chip that opens a sheet of options. The value of no filter is `undefined`.
 * @param {object} props
 * @param {string} props.label
 * @param {import('../overlay/OptionSheet').Option[]} props.options
 * @param {string} [props.value]
 * @param {(value: string|undefined) => void} props.onChange
 */
export function FilterChip({ label, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const anyOption = { value: undefined, label: `Any ${label.toLowerCase()}` };
  return (
    <>
      <Chip
        label={selectedOption?.label ?? label}
        aria-label={selectedOption ? `${label}: ${selectedOption.label}` : label}
        selected={Boolean(selectedOption)}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={label}
        options={[anyOption, ...options]}
        value={selectedOption?.value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
