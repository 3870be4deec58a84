import { StyleSheet } from 'react-native';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { IconText } from '../../components/base/IconText';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { getFileDisplay } from '../../components/files/fileTypes';
import { LocalFileView } from '../../components/files/LocalFileView';
import { useFileSources } from '../../components/files/useFileSources';
import { Section } from '../../components/layout/Section';
import { useFormField } from '../../hooks/useFormField';
import { spacing } from '../../styles/theme';
import { formatFileSize, joinDetails } from '../../utils/format';

/**
 * The form's `file`: the ways to pick one, then its preview.
 * @param {{ form: import('react-hook-form').UseFormReturn, title: string, disabled: boolean }} props
 */
export function InvoiceFileField({ form, title, disabled }) {
  const {
    field: { value: file, onChange },
    fieldState: { error },
  } = useFormField({
    control: form.control,
    name: 'file',
    rules: { required: 'Add a photo or a PDF of the invoice.' },
  });

  function chooseFile(chosenFile) {
    form.clearErrors('file');
    onChange(chosenFile);
  }

  return (
    <Section title={title}>
      {error && <Banner tone="danger" message={error.message} />}
      {file ? (
        <FilePreview file={file} disabled={disabled} onRemove={() => form.resetField('file')} />
      ) : (
        <SourceList
          onChoose={chooseFile}
          onError={(message) => form.setError('file', { message })}
        />
      )}
    </Section>
  );
}

function SourceList({ onChoose, onError }) {
  const { sources, cameraNotice, isPicking } = useFileSources({ onChoose, onError });
  return (
    <>
      {cameraNotice && <Banner tone="warning" icon="camera" {...cameraNotice} />}
      <ListCard>
        {sources.map((source) => (
          <ListRow key={source.title} disabled={isPicking} {...source} />
        ))}
      </ListCard>
      <IconText icon="information-circle-outline">
        It must show the store, each item and the total paid. JPEG, PNG or PDF, up to 10 MB.
      </IconText>
    </>
  );
}

function FilePreview({ file, disabled, onRemove }) {
  const { uri, name, mimeType, sizeBytes } = file;
  return (
    <Card style={styles.card}>
      <LocalFileView uri={uri} mimeType={mimeType} title="Invoice preview" style={styles.preview} />
      <ListRow
        title={name}
        subtitle={joinDetails(getFileDisplay(file).label, formatFileSize(sizeBytes))}
        action={
          <Button compact variant="neutral" title="Change" disabled={disabled} onPress={onRemove} />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  preview: { height: 240 },
});
