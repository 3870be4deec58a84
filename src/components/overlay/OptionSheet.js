import { View } from 'react-native';
import { SelectableRow } from '../base/SelectableRow';
import { Sheet } from './Sheet';

/** @typedef {{ value: string, label: string, description?: string, icon?: string }} Option */

/**
 * A Sheet that picks one option and closes.
 * @param {object} props Other props go to the Sheet.
 * @param {Option[]} props.options
 * @param {string} [props.value]
 * @param {(value: string) => void} props.onChange
 */
export function OptionSheet({ title, options, value, onChange, onClose, ...sheetProps }) {
  function handleSelect(option) {
    onChange(option.value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} {...sheetProps}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <SelectableRow
            key={option.value ?? ''}
            role="radio"
            title={option.label}
            subtitle={option.description}
            selected={option.value === value}
            onPress={() => handleSelect(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}
