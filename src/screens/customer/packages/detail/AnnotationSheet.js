import { useForm } from 'react-hook-form';
import { Button } from '../../../../components/base/Button';
import { TextField } from '../../../../components/form/TextField';
import { Sheet } from '../../../../components/overlay/Sheet';
import { useAnnotatePackage } from '../../../../hooks/packages';
import { useFormSubmit } from '../../../../hooks/useFormSubmit';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useConfirmDiscard } from '../../../../hooks/useLeaveGuard';
import { showSuccessToast } from '../../../../utils/toast';
import { appendTags } from './tags';
import { TagsField } from './TagsField';

const NOTE_RULES = { maxLength: { value: 2000, message: 'Keep the note to 2,000 characters.' } };

/** Edits the tags and the note of `parcel`. A tag that is typed but not yet added is saved too. */
export function AnnotationSheet({ parcel, visible, onClose }) {
  const isOnline = useIsOnline();
  const confirmDiscard = useConfirmDiscard();
  const annotation = useAnnotatePackage(parcel.id);
  const form = useForm({ values: { newTag: '', tags: parcel.tags, note: parcel.note } });
  const { isDirty } = form.formState;

  const submitForm = useFormSubmit(form, annotation, {
    toVariables: ({ tags, newTag, note }) => ({ tags: appendTags(tags, newTag), note }),
    onSuccess() {
      onClose();
      showSuccessToast('Tags and note saved');
    },
  });

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      visible={visible}
      title="Tags and note"
      subtitle="Group your packages your own way."
      onClose={requestClose}
      onDismissed={() => form.reset()}
      footer={
        <Button
          title="Save"
          loading={annotation.isPending}
          disabledReason={!isOnline && 'Connect to save your tags and note.'}
          onPress={submitForm}
        />
      }
    >
      <TagsField form={form} />
      <TextField
        multiline
        control={form.control}
        name="note"
        rules={NOTE_RULES}
        label="Note"
        placeholder="An order number, or who it’s for"
      />
    </Sheet>
  );
}
