import { Stack } from '../layout/Stack';
import { Text } from './Text';

/**
 * A caption above its value. Several share a wrapping Row.
 * @param {{ label: string, value: string|number }} props
 */
export function Stat({ label, value }) {
  return (
    <Stack accessible gap="none" style={{ flexGrow: 1, maxWidth: '100%' }}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="label">{value}</Text>
    </Stack>
  );
}
