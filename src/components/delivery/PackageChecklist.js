import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useFormField } from '../../hooks/useFormField';
import { formatCount, formatNumber, formatParcelTitle } from '../../utils/format';
import { Button } from '../base/Button';
import { Icon } from '../base/Icon';
import { ListCard } from '../base/ListCard';
import { ListRow } from '../base/ListRow';
import { SelectableRow } from '../base/SelectableRow';
import { Field } from '../form/Field';
import { Section } from '../layout/Section';
import { Sheet } from '../overlay/Sheet';
import { SearchablePackages } from './SearchablePackages';

const MAX_INLINE_ROW_COUNT = 5;
const PREVIEW_ROW_COUNT = 3;

/**
 * The `packageIds` field of a form. A long list shows its first rows, and the rest in a Sheet.
 * @param {object} props
 * @param {import('react-hook-form').Control} props.control
 * @param {import('../../services/schema').Package[]} props.packages
 * @param {(parcel: object) => string} props.formatSubtitle
 */
export function PackageChecklist({ control, packages, formatSubtitle }) {
  const { field, fieldState } = useFormField({ control, name: 'packageIds' });
  const selectedIds = useSelectedPackageIds(control, packages);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isAllSelected = selectedIds.length === packages.length;
  const isTruncated = packages.length > MAX_INLINE_ROW_COUNT;
  const summary = `${formatNumber(selectedIds.length)} of ${formatNumber(packages.length)} selected`;

  function renderRow(parcel) {
    const isSelected = selectedIds.includes(parcel.id);
    const togglePackage = () =>
      field.onChange(
        isSelected ? selectedIds.filter((id) => id !== parcel.id) : [...selectedIds, parcel.id],
      );
    return (
      <SelectableRow
        key={parcel.id}
        title={formatParcelTitle(parcel)}
        subtitle={formatSubtitle(parcel)}
        selected={isSelected}
        onPress={togglePackage}
      />
    );
  }

  return (
    <Section
      title="Packages"
      actionLabel={packages.length > 1 && (isAllSelected ? 'Clear all' : 'Select all')}
      onAction={() => field.onChange(isAllSelected ? [] : packages.map(({ id }) => id))}
    >
      <Field error={fieldState.error?.message}>
        <ListCard>
          {(isTruncated ? packages.slice(0, PREVIEW_ROW_COUNT) : packages).map(renderRow)}
          {isTruncated && (
            <ListRow
              leading={<Icon name="albums-outline" size={24} color="primary" />}
              title={`See all ${formatCount(packages.length, 'package')}`}
              subtitle={summary}
              onPress={() => setIsSheetOpen(true)}
            />
          )}
        </ListCard>
      </Field>
      <Sheet
        visible={isSheetOpen}
        title="Choose packages"
        subtitle={summary}
        footer={<Button title="Done" onPress={() => setIsSheetOpen(false)} />}
        onClose={() => setIsSheetOpen(false)}
      >
        <SearchablePackages packages={packages} renderRow={renderRow} />
      </Sheet>
    </Section>
  );
}

/** The ids in the form's `packageIds` that are still among `packages`, which update live. */
export function useSelectedPackageIds(control, packages) {
  const checkedIds = new Set(useWatch({ control, name: 'packageIds' }));
  return packages.map(({ id }) => id).filter((id) => checkedIds.has(id));
}
