import { CERT_LEVELS } from '@sumbi/core/accounts/user';
import {
  partyMemberSchema,
  RENTAL_ITEMS,
  RENTAL_SIZES,
  type PartyMember,
  type RentalItem,
} from '@sumbi/core/bookings/booking';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/fields/FormTextField';
import { FormSheet, useSheetDiscardGuard } from '../../../components/FormSheet';
import { PillGroup } from '../../../components/PillGroup';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

const SIZE_OPTIONS = RENTAL_SIZES.map((size) => ({ value: size, label: size }));

interface PartyMemberFormProps {
  member: PartyMember;
  onSave(member: PartyMember): void;
}

function PartyMemberForm({ member, onSave }: PartyMemberFormProps): ReactElement {
  const { t } = useTranslation(['bookings', 'common']);
  const { control, formState, handleSubmit } = useSchemaForm(partyMemberSchema, member);
  const { value: certLevel, onChange: setCertLevel } = useController({
    control,
    name: 'certLevel',
  }).field;
  const { value: rentals = {}, onChange: setRentals } = useController({
    control,
    name: 'rentals',
  }).field;
  useSheetDiscardGuard(formState.isDirty);

  function clearRental(item: RentalItem): void {
    const { [item]: clearedSize, ...otherRentals } = rentals;
    setRentals(otherRentals);
  }

  return (
    <>
      <FormTextField control={control} name="name" label={t('party.name')} autoCapitalize="words" />
      <PillGroup
        label={t('party.certLevel')}
        options={CERT_LEVELS.map((value) => ({ value, label: t(`common:certLevels.${value}`) }))}
        value={certLevel}
        onChange={setCertLevel}
        onClear={() => setCertLevel(null)}
      />
      {RENTAL_ITEMS.map((item) => (
        <PillGroup
          key={item}
          label={t('party.rental', { item: t(`rentals.${item}`) })}
          options={SIZE_OPTIONS}
          value={rentals[item]}
          onChange={(size) => setRentals({ ...rentals, [item]: size })}
          onClear={() => clearRental(item)}
        />
      ))}
      <Button label={t('common:actions.done')} onPress={handleSubmit((values) => onSave(values))} />
    </>
  );
}

export function PartyMemberSheet({
  onClose,
  ...formProps
}: PartyMemberFormProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation('bookings');
  return (
    <FormSheet title={t('party.memberTitle')} onClose={onClose}>
      <PartyMemberForm {...formProps} />
    </FormSheet>
  );
}
