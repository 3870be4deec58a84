import { IconText } from '../base/IconText';
import { formatCoordinates } from './deliveryFormat';

/** A line each for the directions and the coordinates of `address`, where it has them. */
export function AddressDirections({ address }) {
  return (
    <>
      {Boolean(address.directions) && (
        <IconText icon="trail-sign-outline">{address.directions}</IconText>
      )}
      {address.lat !== null && (
        <IconText icon="navigate-outline">{formatCoordinates(address)}</IconText>
      )}
    </>
  );
}
