import { useWatch } from 'react-hook-form';
import { Banner } from '../../../components/base/Banner';
import { Card } from '../../../components/base/Card';
import { DateField } from '../../../components/form/DateField';
import { useRateHistory } from '../../../hooks/rates';
import { flattenPages } from '../../../hooks/usePagedQuery';

/** The `effectiveFrom` field, with a warning when saving would replace a card. */
export function EffectiveDateField({ control }) {
  const [mode, date] = useWatch({ control, name: ['mode', 'effectiveFrom'] });
  const cards = flattenPages(useRateHistory(mode).data);

  return (
    <Card>
      <DateField
        control={control}
        name="effectiveFrom"
        label="Effective from"
        hint="A package keeps the rates of the day it was received."
        rules={{ required: 'Choose the first day of these rates.' }}
      />
      {cards.some(({ effectiveFrom }) => effectiveFrom === date) && (
        <Banner
          tone="warning"
          message="This date already has rates. Saving replaces them, also on the packages that use them."
        />
      )}
    </Card>
  );
}
