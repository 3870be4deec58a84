import { useWatch } from 'react-hook-form';
import { Button } from '../../../../components/base/Button';
import { Chip } from '../../../../components/base/Chip';
import { Field } from '../../../../components/form/Field';
import { TextField } from '../../../../components/form/TextField';
import { Row } from '../../../../components/layout/Row';
import { usePackageSummary } from '../../../../hooks/packages';
import { useFormField } from '../../../../hooks/useFormField';
import { appendTags, includesTag, validateTags } from './tags';

const MAX_SUGGESTION_COUNT = 6;

function useSuggestedTags(tags, newTag) {
  const knownTags = usePackageSummary().data?.tags ?? [];
  const searchText = newTag.trim().toLowerCase();
  return knownTags
    .filter((tag) => !includesTag(tags, tag) && tag.toLowerCase().includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Edits the `tags` and `newTag` values of `form`, and suggests the customer's other tags. */
export function TagsField({ form }) {
  const { control } = form;
  const { field, fieldState } = useFormField({ control, name: 'tags' });
  const { value: tags, onChange: setTags } = field;
  const newTag = useWatch({ control, name: 'newTag' });
  const suggestedTags = useSuggestedTags(tags, newTag);

  function commitTags(nextTags) {
    setTags(nextTags);
    form.resetField('newTag');
  }

  async function addTypedTags() {
    if (await form.trigger('newTag')) commitTags(appendTags(tags, newTag));
  }

  return (
    <Field error={fieldState.error?.message}>
      <TextField
        control={control}
        name="newTag"
        rules={{ validate: (text, values) => validateTags(appendTags(values.tags, text)) }}
        label="New tag"
        placeholder="Gift, Shop stock…"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={addTypedTags}
        suffix={Boolean(newTag) && <Button variant="link" title="Add" onPress={addTypedTags} />}
      />
      <Row wrap gap="sm" style={{ rowGap: 0 }}>
        {tags.map((tag) => (
          <Chip
            key={tag}
            selected
            label={tag}
            aria-label={`Remove tag ${tag}`}
            trailingIcon="close"
            onPress={() => setTags(tags.filter((otherTag) => otherTag !== tag))}
          />
        ))}
        {suggestedTags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            aria-label={`Add tag ${tag}`}
            icon="add"
            onPress={() => commitTags([...tags, tag])}
          />
        ))}
      </Row>
    </Field>
  );
}
