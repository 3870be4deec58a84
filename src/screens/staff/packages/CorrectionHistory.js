import { Banner } from '../../../components/base/Banner';
import { ListCard } from '../../../components/base/ListCard';
import { ListRow } from '../../../components/base/ListRow';
import { Section } from '../../../components/layout/Section';
import { MODES, ORIGINS } from '../../../constants/services';
import { useCorrections } from '../../../hooks/warehouse';
import { joinDetails } from '../../../utils/format';
import { formatDateTime } from '../../../utils/formatDate';

const formatInches = (value) => `${value} in`;

const FIELD_DISPLAYS = {
  accountNumber: { label: 'Owner', icon: 'person-outline', formatValue: String },
  trackingNumber: { label: 'Tracking number', icon: 'barcode-outline', formatValue: String },
  weightLb: { label: 'Weight', icon: 'scale-outline', formatValue: (value) => `${value} lb` },
  lengthIn: { label: 'Length', icon: 'resize-outline', formatValue: formatInches },
  widthIn: { label: 'Width', icon: 'resize-outline', formatValue: formatInches },
  heightIn: { label: 'Height', icon: 'resize-outline', formatValue: formatInches },
  origin: { label: 'Origin', icon: 'earth-outline', formatValue: (value) => ORIGINS[value].label },
  mode: { label: 'Mode', icon: 'navigate-outline', formatValue: (value) => MODES[value].label },
};

function describeCorrection({ field, oldValue, newValue }) {
  const { label, formatValue } = FIELD_DISPLAYS[field];
  return oldValue
    ? `${label} from ${formatValue(oldValue)} to ${formatValue(newValue)}`
    : `${label} set to ${formatValue(newValue)}`;
}

/** Who corrected what. It renders nothing for a package that was never corrected. */
export function CorrectionHistory({ packageId }) {
  const { data: corrections, isError, refetch } = useCorrections(packageId);

  if (!corrections && isError) {
    return (
      <Banner
        tone="neutral"
        title="We couldn’t load the corrections"
        message="Tap to try again."
        onPress={() => refetch()}
      />
    );
  }
  if (!corrections?.length) return null;

  return (
    <Section title="Corrections">
      <ListCard>
        {corrections.map((correction) => (
          <ListRow
            key={correction.id}
            icon={FIELD_DISPLAYS[correction.field].icon}
            tone="neutral"
            title={describeCorrection(correction)}
            subtitle={joinDetails(`By ${correction.staffName}`, formatDateTime(correction.at))}
          />
        ))}
      </ListCard>
    </Section>
  );
}
