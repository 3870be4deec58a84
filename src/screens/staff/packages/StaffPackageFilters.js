import { ScrollView, StyleSheet } from 'react-native';
import { FilterChip } from '../../../components/base/FilterChip';
import { INVOICE_STATUSES, PACKAGE_STATUSES } from '../../../constants/packageStatus';
import { MODE_OPTIONS, ORIGIN_OPTIONS } from '../../../constants/services';
import { spacing } from '../../../styles/theme';

const toOptions = (displays) =>
  Object.entries(displays).map(([value, { label }]) => ({ value, label }));

const FILTERS = [
  { name: 'status', label: 'Status', options: toOptions(PACKAGE_STATUSES) },
  { name: 'invoiceStatus', label: 'Invoice', options: toOptions(INVOICE_STATUSES) },
  { name: 'origin', label: 'Origin', options: ORIGIN_OPTIONS },
  { name: 'mode', label: 'Mode', options: MODE_OPTIONS },
];

/**
 * A chip for each filter that `baseFilter` leaves open.
 * @param {{ filter: object, baseFilter: object, onChange: (filter: object) => void }} props
 */
export function StaffPackageFilters({ filter, baseFilter, onChange }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {FILTERS.filter(({ name }) => !baseFilter[name]).map(({ name, label, options }) => (
        <FilterChip
          key={name}
          label={label}
          options={options}
          value={filter[name]}
          onChange={(value) => onChange({ ...filter, [name]: value })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});
