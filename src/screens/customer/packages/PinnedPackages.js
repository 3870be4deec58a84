import { useCallback, useState } from 'react';
import { Text } from '../../../components/base/Text';
import { GroupLabel } from '../../../components/layout/GroupLabel';
import { Row } from '../../../components/layout/Row';
import { PackageCard } from '../../../components/packages/PackageCard';
import { useReorderPinnedPackages } from '../../../hooks/packageList';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../services/apiError';
import { formatParcelTitle } from '../../../utils/format';
import { showErrorToast } from '../../../utils/toast';
import { ReorderableList } from './ReorderableList';

// Applies a new order at once, and returns to the server's when its save has settled.
function usePinnedOrder(parcels) {
  const reorder = useReorderPinnedPackages();
  const [pendingIds, setPendingIds] = useState([]);
  const getPendingIndex = (parcel) => pendingIds.indexOf(parcel.id);

  function saveOrder(reorderedParcels) {
    const packageIds = reorderedParcels.map(({ id }) => id);
    setPendingIds(packageIds);
    reorder.mutate(packageIds, {
      onError: (error) => showErrorToast('The new order wasn’t saved', getErrorMessage(error)),
      onSettled: () => setPendingIds([]),
    });
  }

  const orderedParcels = [...parcels].sort(
    (first, second) => getPendingIndex(first) - getPendingIndex(second),
  );
  return { orderedParcels, saveOrder };
}

/** `onOpen` must be referentially stable. */
export function PinnedPackages({ parcels, onOpen }) {
  const isOnline = useIsOnline();
  const { orderedParcels, saveOrder } = usePinnedOrder(parcels);
  const hasSeveral = parcels.length > 1;
  const renderItem = useCallback(
    (parcel, handle) => <PackageCard parcel={parcel} action={handle} onPress={onOpen} />,
    [onOpen],
  );

  return (
    <>
      <Row wrap justify="space-between">
        <GroupLabel title="Pinned" icon="bookmark" />
        {hasSeveral && !isOnline && (
          <Text variant="caption" color="textMuted">
            Connect to reorder
          </Text>
        )}
      </Row>
      <ReorderableList
        items={orderedParcels}
        enabled={hasSeveral && isOnline}
        getLabel={formatParcelTitle}
        renderItem={renderItem}
        onReorder={saveOrder}
      />
    </>
  );
}
