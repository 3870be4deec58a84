import { FilterChip } from '../../../components/base/FilterChip';
import { Row } from '../../../components/layout/Row';
import { INVOICE_STATUSES, PACKAGE_STATUSES } from '../../../constants/packageStatus';
import { MODE_OPTIONS, ORIGIN_OPTIONS } from '../../../constants/services';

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
    <Row wrap gap="xs">
      {FILTERS.filter(({ name }) => !baseFilter[name]).map(({ name, label, options }) => (
        <FilterChip
          key={name}
          label={label}
          options={options}
          value={filter[name]}
          onChange={(value) => onChange({ ...filter, [name]: value })}
        />
      ))}
    </Row>
  );
}
