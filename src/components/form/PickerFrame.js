import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Stack } from '../layout/Stack';
import { InputFrame } from './InputFrame';

/**
 * The closed state of a picker: the chosen `text`, or else the placeholder.
 * @param {{ text?: string, placeholder: string, icon?: string, focused?: boolean, invalid?: boolean }} props
 */
export function PickerFrame({ text, placeholder, icon = 'chevron-down', focused, invalid }) {
  return (
    <InputFrame focused={focused} invalid={invalid}>
      <Stack grow aria-hidden>
        <Text variant="lead" color={text ? 'text' : 'textMuted'} numberOfLines={2}>
          {text || placeholder}
        </Text>
      </Stack>
      <Icon name={icon} size={18} color="textMuted" />
    </InputFrame>
  );
}
