import type { Sharing } from '@sumbi/core/bookings/booking';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { CheckRow } from '../../../components/CheckRow';
import { FormTextField } from '../../../components/fields/FormTextField';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { describeError } from '../../../lib/errorMessages';
import { joinFacts } from '../../../lib/joinFacts';
import { toggleItem } from '../../../lib/toggleItem';
import { useLicenses } from '../../training/licenseQueries';

interface SharingFieldsProps {
  /** Opens the license form. A sheet omits it, because it would cover that screen. */
  onAddLicense?(): void;
}

/** What the guest shares with the resort, in the surrounding FormProvider. */
export function SharingFields({ onAddLicense }: SharingFieldsProps): ReactElement {
  const { t } = useTranslation(['bookings', 'common']);
  const { control } = useFormContext<Sharing>();
  const { data: licenses, error: licensesError, refetch: refetchLicenses } = useLicenses();
  const { value: licenseIds, onChange: setLicenseIds } = useController({
    control,
    name: 'licenseIds',
  }).field;
  const { value: sharesExperience, onChange: setSharesExperience } = useController({
    control,
    name: 'sharesExperience',
  }).field;
  return (
    <>
      <Text variant="caption">{t('sharing.hint')}</Text>
      <View>
        <CheckRow
          title={t('sharing.experience')}
          checked={sharesExperience}
          onPress={() => setSharesExperience(!sharesExperience)}
        />
        {licenses?.map(({ id, level, agency, number }) => (
          <CheckRow
            key={id}
            title={level}
            subtitle={joinFacts([agency, number])}
            checked={licenseIds.includes(id)}
            onPress={() => setLicenseIds(toggleItem(licenseIds, id))}
          />
        ))}
      </View>
      {licenses?.length === 0 &&
        (onAddLicense ? (
          <Button
            variant="secondary"
            icon="card-account-details-outline"
            label={t('sharing.addLicense')}
            onPress={onAddLicense}
          />
        ) : (
          <Text variant="caption">{t('sharing.noLicenses')}</Text>
        ))}
      {!licenses && licensesError && (
        <Notice
          tone="warning"
          message={describeError(licensesError)}
          action={{ label: t('common:actions.retry'), onPress: refetchLicenses }}
        />
      )}
      <FormTextField
        control={control}
        name="emergencyContact.name"
        label={t('sharing.contactName')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="emergencyContact.phone"
        label={t('sharing.contactPhone')}
        inputMode="tel"
        autoComplete="off"
      />
    </>
  );
}
