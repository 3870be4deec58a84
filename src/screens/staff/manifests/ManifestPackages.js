import { useState } from 'react';
import { Banner } from '../../../components/base/Banner';
import { SegmentedControl } from '../../../components/base/SegmentedControl';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PullToRefresh } from '../../../components/feedback/PullToRefresh';
import { StaffPackageList } from '../../../components/packages/StaffPackageList';
import { getRouteLabel } from '../../../constants/services';
import { useStaffPackageList } from '../../../hooks/staffPackages';
import { formatCount } from '../../../utils/format';
import { ManifestSummary } from './ManifestSummary';
import { RemovePackageButton } from './RemovePackageButton';

const renderRemoveButton = (parcel) =>
  parcel.mainStatus === 'received_warehouse' && (
    <RemovePackageButton key={parcel.id} parcel={parcel} />
  );

/**
 * The packages of a manifest, in one list that scrolls with its summary.
 * @param {object} props
 * @param {import('../../../services/schema').Manifest} props.manifest
 * @param {() => Promise<unknown>} props.onRefresh Refetches `manifest`.
 */
export function ManifestPackages({ manifest, onRefresh }) {
  const [view, setView] = useState('all');
  const queue = view === 'all' ? undefined : view;
  const listProps = useStaffPackageList({ manifestId: manifest.id, queue });
  const hasPackages = manifest.packageCount > 0;
  const viewOptions = [
    { value: 'all', label: 'All', count: manifest.packageCount },
    {
      value: 'invoice_unapproved',
      label: 'No approved invoice',
      count: manifest.unapprovedInvoiceCount,
    },
  ];

  return (
    <StaffPackageList
      {...listProps}
      renderAction={renderRemoveButton}
      refreshControl={
        <PullToRefresh onRefresh={() => Promise.all([onRefresh(), listProps.query.refetch()])} />
      }
      header={
        <>
          <ManifestSummary manifest={manifest} />
          {hasPackages && (
            <SegmentedControl options={viewOptions} value={view} onChange={setView} />
          )}
        </>
      }
      empty={
        hasPackages && queue ? (
          <Banner
            tone="success"
            title="Every invoice is approved"
            message="No invoice holds this manifest at customs."
          />
        ) : (
          <EmptyState
            title="No packages on it yet"
            message={`${formatCount(manifest.waitingPackageCount, 'package is', 'packages are')} waiting for ${getRouteLabel(manifest)}. Add boxes by scanning or choosing them.`}
          />
        )
      }
    />
  );
}
