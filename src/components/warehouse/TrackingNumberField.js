import { TextField } from '../form/TextField';

/** The TextField of the tracking number on a box. Other props go to the TextField. */
export function TrackingNumberField(fieldProps) {
  return (
    <TextField
      keepsLineBreaks
      name="trackingNumber"
      label="Tracking number"
      rules={{ required: 'Enter the tracking number.' }}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
