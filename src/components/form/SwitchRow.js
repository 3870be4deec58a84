import { useController } from 'react-hook-form';
import { ListRow } from '../base/ListRow';
import { Switch } from '../base/Switch';

/**
 * A ListRow with a Switch, for a ListCard. `icon` and `tone` go to the ListRow.
 * @param {import('./Field').FieldProps} props
 */
export function SwitchRow({ control, name, rules, label, hint, disabled, ...rowProps }) {
  const { field } = useController({ control, name, rules });
  return (
    <ListRow
      title={label}
      subtitle={hint}
      action={
        <Switch
          label={label}
          value={Boolean(field.value)}
          disabled={disabled}
          onChange={field.onChange}
        />
      }
      {...rowProps}
    />
  );
}
