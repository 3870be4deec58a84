import { useState } from 'react';
import { BatchForm } from './BatchForm';
import { BatchOutcome } from './BatchOutcome';
import { SelectionChooser } from './SelectionChooser';

/**
 * Params: `packageIds` or `manifestId`, and `status` to preselect. With no selection, the screen
 * asks for one.
 */
export function BatchUpdateScreen({ route }) {
  const { packageIds, manifestId, status } = route.params ?? {};
  const [outcome, setOutcome] = useState(null);

  if (!packageIds && !manifestId) return <SelectionChooser />;
  if (outcome) return <BatchOutcome outcome={outcome} />;
  return (
    <BatchForm
      selection={{ packageIds, manifestId }}
      initialStatus={status}
      onFinished={setOutcome}
    />
  );
}
