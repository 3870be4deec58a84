import { Chip } from '../../../components/base/Chip';
import { FilterChip } from '../../../components/base/FilterChip';
import { Row } from '../../../components/layout/Row';
import { MODE_OPTIONS, ORIGIN_OPTIONS } from '../../../constants/services';

// The selected tag stays an option after its last package loses it, so that it can be cleared.
function buildTagOptions(tags, selectedTag) {
  return [...new Set([...tags, selectedTag])]
    .filter(Boolean)
    .map((tag) => ({ value: tag, label: tag, icon: 'pricetag-outline' }));
}

/** `onChange` receives the changed fields of `filter`. */
export function PackageFilterChips({ filter, tags = [], onChange }) {
  const tagOptions = buildTagOptions(tags, filter.tag);
  return (
    <Row wrap gap="sm" style={{ rowGap: 0 }}>
      {filter.queue && (
        <Chip
          selected
          label="Needs invoice"
          aria-label="Remove filter: Needs invoice"
          trailingIcon="close"
          onPress={() => onChange({ queue: undefined })}
        />
      )}
      <FilterChip
        label="Origin"
        options={ORIGIN_OPTIONS}
        value={filter.origin}
        onChange={(origin) => onChange({ origin })}
      />
      <FilterChip
        label="Mode"
        options={MODE_OPTIONS}
        value={filter.mode}
        onChange={(mode) => onChange({ mode })}
      />
      {tagOptions.length > 0 && (
        <FilterChip
          label="Tag"
          options={tagOptions}
          value={filter.tag}
          onChange={(tag) => onChange({ tag })}
        />
      )}
    </Row>
  );
}
