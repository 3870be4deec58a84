import { getParcelProgress, PROGRESS_STEP_COUNT } from '../../constants/packageStatus';
import { ProgressSegments } from '../base/ProgressSegments';

function getProgressTone({ status, needsInvoice }) {
  if (status === 'exception') return 'danger';
  return needsInvoice || status === 'on_hold' ? 'warning' : 'success';
}

/**
 * The steps of a package's journey. The current step changes color when it is blocked.
 * @param {{ parcel: { status: string, mainStatus?: string, needsInvoice?: boolean } }} props
 */
export function StatusProgress({ parcel }) {
  return (
    <ProgressSegments
      value={getParcelProgress(parcel)}
      total={PROGRESS_STEP_COUNT}
      tone={getProgressTone(parcel)}
    />
  );
}
