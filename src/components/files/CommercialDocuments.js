import { useDeleteDocument, useUploadDocument } from '../../hooks/packageFiles';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../services/apiError';
import { showErrorToast, showSuccessToast } from '../../utils/toast';
import { Button } from '../base/Button';
import { IconButton } from '../base/IconButton';
import { Text } from '../base/Text';
import { Stack } from '../layout/Stack';
import { useConfirm } from '../overlay/ConfirmProvider';
import { DocumentRow } from './DocumentRow';
import { UploadProgress } from './UploadProgress';
import { useFileChooser } from './useFileChooser';

const MAX_DOCUMENT_COUNT = 5;

function showFailure(error) {
  if (error.code !== 'cancelled') showErrorToast(getErrorMessage(error));
}

/**
 * Lists, adds and removes the commercial documents of a package. It goes inside a Card.
 * @param {{ parcel: import('../../services/schema').Package }} props
 */
export function CommercialDocuments({ parcel }) {
  const { documents, acceptsUploads } = parcel;
  return (
    <Stack gap="sm">
      <Stack gap="none">
        <Text role="heading" aria-level={2} variant="label">
          Commercial documents
        </Text>
        {acceptsUploads && (
          <Text variant="secondary" color="textMuted">
            Optional: a packing list, permit or licence.
          </Text>
        )}
        {documents.map((document) => (
          <DocumentRow
            key={document.id}
            document={document}
            action={acceptsUploads && <RemoveDocumentButton document={document} />}
          />
        ))}
      </Stack>
      {acceptsUploads && <AddDocumentButton parcel={parcel} />}
    </Stack>
  );
}

function getDisabledReason({ documents }, isOnline) {
  if (documents.length >= MAX_DOCUMENT_COUNT) {
    return `A package holds ${MAX_DOCUMENT_COUNT} documents. Remove one to add another.`;
  }
  return !isOnline && 'Connect to add or remove documents.';
}

function AddDocumentButton({ parcel }) {
  const isOnline = useIsOnline();
  const upload = useUploadDocument();
  const { chooseFile, chooserSheet } = useFileChooser({
    title: 'Add a document',
    // The promise also reports a result that arrives after the screen has closed.
    onChoose: (file) =>
      upload
        .mutateAsync({ packageId: parcel.id, file })
        .then(() => showSuccessToast('Document added'), showFailure),
  });

  if (upload.isPending) return <UploadProgress upload={upload} />;
  return (
    <>
      <Button
        compact
        variant="neutral"
        icon="add"
        title="Add a document"
        disabledReason={getDisabledReason(parcel, isOnline)}
        onPress={chooseFile}
      />
      {chooserSheet}
    </>
  );
}

function RemoveDocumentButton({ document }) {
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const deletion = useDeleteDocument();

  async function removeDocument() {
    const isConfirmed = await confirm({
      title: 'Remove this document?',
      message: `${document.name} will be deleted from this package.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutateAsync(document.id).then(() => showSuccessToast('Document removed'), showFailure);
  }

  return (
    <IconButton
      icon="trash-outline"
      label={`Remove ${document.name}`}
      disabled={!isOnline || deletion.isPending}
      onPress={removeDocument}
    />
  );
}
