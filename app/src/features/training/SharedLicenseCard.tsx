import type { License } from '@sumbi/core/training/license';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useIsOnline } from '../../hooks/useIsOnline';
import { playSuccessHaptic } from '../../services/haptics';
import { useCurrentUser } from '../../stores/sessionStore';
import { LicenseDetails } from './LicenseDetails';
import { useVerifyLicense } from './licenseQueries';

interface SharedLicenseCardProps {
  license: License;
  resortId: string;
  /** Refetches the license. It is also called after a refusal, because the guest may have edited it. */
  onVerified(): void;
}

/** A guest's license as the resort's operator sees it. */
export function SharedLicenseCard({
  license,
  resortId,
  onVerified,
}: SharedLicenseCardProps): ReactElement {
  const { t } = useTranslation('training');
  const isOnline = useIsOnline();
  const isOwnLicense = useCurrentUser()?.id === license.ownerId;
  const verification = useVerifyLicense(license, resortId);
  return (
    <View className="gap-3">
      <LicenseDetails license={license} />
      {!isOwnLicense && license.verification?.resortId !== resortId && (
        <Button
          variant="secondary"
          icon="check-decagram-outline"
          label={t('licenses.verify')}
          disabled={!isOnline}
          loading={verification.isPending}
          onPress={() =>
            verification.mutate(undefined, {
              onSuccess: playSuccessHaptic,
              onSettled: () => onVerified(),
            })
          }
        />
      )}
    </View>
  );
}
