import { formatParcelSize, formatParcelTitle, joinDetails } from '../../utils/format';
import { ListRow } from '../base/ListRow';
import { ServiceIconTile } from '../packages/ServiceIconTile';

/**
 * A package as a ListRow, which receives the other props.
 * @param {{ parcel: import('../../services/schema').PackageReference, detail?: string }} props
 *   `detail` replaces the tracking number.
 */
export function ParcelRow({ parcel, detail, ...rowProps }) {
  return (
    <ListRow
      leading={<ServiceIconTile origin={parcel.origin} mode={parcel.mode} />}
      title={formatParcelTitle(parcel)}
      subtitle={joinDetails(formatParcelSize(parcel), detail || parcel.trackingNumber)}
      {...rowProps}
    />
  );
}
