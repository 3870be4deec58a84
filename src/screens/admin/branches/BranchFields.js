import { Card } from '../../../components/base/Card';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { Section } from '../../../components/layout/Section';
import { PARISH_OPTIONS } from '../../../constants/parishes';
import { getNextKeyProps } from '../../../hooks/useFormSubmit';

/** @param {{ form: import('react-hook-form').UseFormReturn }} props */
export function BranchFields({ form }) {
  const { control } = form;
  return (
    <Section title="What customers see">
      <Card>
        <TextField
          control={control}
          name="name"
          label="Branch name"
          placeholder="The town or the plaza"
          rules={{ required: 'Enter the branch’s name.' }}
          autoCapitalize="words"
          returnKeyType="done"
        />
        <SelectField
          control={control}
          name="parish"
          label="Parish"
          options={PARISH_OPTIONS}
          rules={{ required: 'Choose a parish.' }}
        />
        <TextField
          keepsLineBreaks
          control={control}
          name="hours"
          label="Opening hours"
          hint="For example: Mon–Fri 9 AM–5 PM, Sat 10 AM–2 PM"
          rules={{ required: 'Enter the opening hours.' }}
          {...getNextKeyProps(form, 'contactLabel')}
        />
        <TextField
          control={control}
          name="contactLabel"
          label="Phone contact"
          hint="Who answers, and their number: Front desk, (876) 555-0142"
          rules={{ required: 'Enter who customers should call.' }}
          returnKeyType="done"
        />
      </Card>
    </Section>
  );
}
