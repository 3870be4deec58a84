import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../base/IconButton';
import { TextField } from './TextField';

/**
 * A TextField with a show and hide button. Pass `autoComplete="new-password"` to set a password.
 * @param {import('./Field').FieldProps} props
 */
export function PasswordField(props) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      suffix={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide password' : 'Show password'}
          style={styles.toggle}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ toggle: { marginRight: -10 } });
