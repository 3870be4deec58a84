import { CheckMark } from './CheckMark';
import { ListRow } from './ListRow';

/**
 * A ListRow with a CheckMark. Other props go to the ListRow.
 * @param {{ selected: boolean, role?: 'checkbox'|'radio', title: string, onPress: () => void }} props
 */
export function SelectableRow({ selected, role = 'checkbox', ...rowProps }) {
  return (
    <ListRow
      role={role}
      aria-checked={selected}
      leading={<CheckMark checked={selected} />}
      trailing={null}
      {...rowProps}
    />
  );
}
