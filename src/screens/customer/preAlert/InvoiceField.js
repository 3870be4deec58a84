import { useController } from 'react-hook-form';
import { IconButton } from '../../../components/base/IconButton';
import { ListCard } from '../../../components/base/ListCard';
import { ListRow } from '../../../components/base/ListRow';
import { getFileDisplay } from '../../../components/files/fileTypes';
import { Field } from '../../../components/form/Field';
import { formatFileSize, joinDetails } from '../../../utils/format';

function ChosenFileRow({ file, disabled, onRemove }) {
  const { label, icon, tone } = getFileDisplay(file);
  return (
    <ListRow
      title={file.name}
      subtitle={joinDetails(label, formatFileSize(file.sizeBytes))}
      icon={icon}
      tone={tone}
      action={
        <IconButton
          icon="close"
          label={`Remove ${file.name}`}
          disabled={disabled}
          onPress={onRemove}
        />
      }
    />
  );
}

/** The form's `invoiceFile` value, which `chooser`, the result of `useFileChooser`, sets. */
export function InvoiceField({ control, chooser, currentInvoice, disabled }) {
  const { value: file, onChange: setFile } = useController({ control, name: 'invoiceFile' }).field;
  const { chooseFile, isPicking, chooserSheet } = chooser;
  const subtitle = currentInvoice ? `Replaces ${currentInvoice.name}` : 'Photo or PDF, up to 10 MB';

  return (
    <Field
      label="Invoice (optional)"
      hint="Send it now and your package won’t wait for it at customs."
    >
      <ListCard>
        {file ? (
          <ChosenFileRow file={file} disabled={disabled} onRemove={() => setFile(null)} />
        ) : (
          <ListRow
            title={currentInvoice ? 'Attach a new invoice' : 'Attach invoice'}
            subtitle={isPicking ? 'Preparing your file…' : subtitle}
            icon="attach-outline"
            disabled={disabled || isPicking}
            onPress={chooseFile}
          />
        )}
      </ListCard>
      {chooserSheet}
    </Field>
  );
}
