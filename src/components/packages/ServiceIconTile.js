import { getService, MODES } from '../../constants/services';
import { IconTile } from '../base/IconTile';

/**
 * A plane or a ship in the service's tone. China without a `mode` is a globe.
 * @param {{ origin: 'USA'|'CN', mode?: 'air'|'sea', size?: number }} props
 */
export function ServiceIconTile({ origin, mode, size }) {
  const service = getService({ origin, mode });
  return <IconTile icon={MODES[mode]?.icon ?? service.icon} tone={service.tone} size={size} />;
}
