import { ListCard } from '../../../components/base/ListCard';
import { ListRow } from '../../../components/base/ListRow';
import { formatOwner } from '../../../components/customers/formatOwner';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { PackageCard } from '../../../components/packages/PackageCard';
import { useManifest } from '../../../hooks/manifests';
import { usePackage } from '../../../hooks/packages';
import { formatCount } from '../../../utils/format';
import { ManifestCard } from '../manifests/ManifestCard';

/** @param {{ selection: import('../../../services/schema').PackageSelection }} props */
export function SelectionSummary({ selection: { packageIds, manifestId } }) {
  if (manifestId) return <SelectedManifest manifestId={manifestId} />;
  if (packageIds.length === 1) return <SelectedPackage packageId={packageIds[0]} />;

  return (
    <ListCard>
      <ListRow
        icon="layers-outline"
        tone="success"
        title={`${formatCount(packageIds.length, 'package')} selected`}
        subtitle="Any that can’t move stay as they are"
      />
    </ListCard>
  );
}

function SelectedManifest({ manifestId }) {
  const { data: manifest, isPending } = useManifest(manifestId);
  if (isPending) return <CardListSkeleton count={1} />;
  return manifest && <ManifestCard manifest={manifest} />;
}

function SelectedPackage({ packageId }) {
  const { data: parcel, isPending } = usePackage(packageId);
  if (isPending) return <CardListSkeleton detailed count={1} />;
  return parcel && <PackageCard parcel={parcel} subtitle={formatOwner(parcel)} />;
}
