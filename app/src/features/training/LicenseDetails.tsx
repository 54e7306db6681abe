import { getPlaceName } from '@sumbi/core/places/placeName';
import type { License } from '@sumbi/core/training/license';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PrivatePhoto } from '../../components/media/PrivatePhoto';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocale } from '../../hooks/useLocale';
import { LicenseFace } from './LicenseFace';

/** The card, who checked it, and its photo. `holderName` is given for the member's own license. */
export function LicenseDetails({
  license,
  holderName,
}: {
  license: License;
  holderName?: string;
}): ReactElement {
  const { t } = useTranslation('training');
  const { formatDate } = useFormatters();
  const locale = useLocale();
  const { verification, photo } = license;
  return (
    <>
      <LicenseFace license={license} holderName={holderName} />
      {verification ? (
        <Notice
          tone="success"
          icon="check-decagram-outline"
          message={t('licenses.checkedBy', {
            resort: getPlaceName(verification.resort, locale),
            date: formatDate(verification.verifiedAt),
          })}
        />
      ) : (
        <Notice message={t('licenses.notChecked')} />
      )}
      {photo && (
        <PrivatePhoto
          photo={photo}
          label={t('licenses.photo')}
          keepOffline={holderName !== undefined}
        />
      )}
    </>
  );
}
