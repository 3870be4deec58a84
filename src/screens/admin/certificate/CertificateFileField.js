import { Button } from '../../../components/base/Button';
import { IconTile } from '../../../components/base/IconTile';
import { ListRow } from '../../../components/base/ListRow';
import { Text } from '../../../components/base/Text';
import { Touchable } from '../../../components/base/Touchable';
import { LocalFileView } from '../../../components/files/LocalFileView';
import { Field } from '../../../components/form/Field';
import { usePlatform } from '../../../context/PlatformContext';
import { useFormField } from '../../../hooks/useFormField';
import { getFileError } from '../../../services/upload';
import { createStyles } from '../../../styles/createStyles';
import { formatFileSize } from '../../../utils/format';

/**
 * The form's `file`: a button that picks a PDF, then its preview.
 * @param {{ form: import('react-hook-form').UseFormReturn, disabled: boolean }} props
 */
export function CertificateFileField({ form, disabled }) {
  const styles = useStyles();
  const { filePicker } = usePlatform();
  const {
    field: { value: file, onChange },
    fieldState: { error },
  } = useFormField({
    control: form.control,
    name: 'file',
    rules: { required: 'Choose the certificate’s PDF.' },
  });

  function handleFile(pickedFile) {
    if (!pickedFile) return;
    form.clearErrors('file');
    const message = getFileError(pickedFile);
    if (message) form.setError('file', { message });
    else onChange(pickedFile);
  }

  function handleFailure() {
    form.setError('file', { message: 'We couldn’t open that PDF. Choose another one.' });
  }

  const pickPdf = () => filePicker.pickPdf().then(handleFile, handleFailure);

  return (
    <Field label="Certificate file" error={error?.message}>
      {file ? (
        <>
          <LocalFileView
            uri={file.uri}
            mimeType={file.mimeType}
            title="Certificate preview"
            style={styles.preview}
          />
          <ListRow
            title={file.name}
            subtitle={formatFileSize(file.sizeBytes)}
            action={
              <Button
                compact
                variant="neutral"
                title="Change"
                disabled={disabled}
                onPress={pickPdf}
              />
            }
          />
        </>
      ) : (
        <Touchable style={styles.picker} onPress={pickPdf}>
          <IconTile icon="cloud-upload-outline" tone="success" size={56} />
          <Text variant="label" color="primary" align="center">
            Choose a PDF
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            Up to 10 MB
          </Text>
        </Touchable>
      )}
    </Field>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  picker: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.input,
  },
  preview: { height: 200 },
}));
