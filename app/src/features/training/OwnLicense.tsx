import type { User } from '@sumbi/core/accounts/user';
import type { License } from '@sumbi/core/training/license';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberOnly } from '../../components/MemberOnly';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryContent } from '../../components/states/QueryContent';
import { useLicenses } from './licenseQueries';

interface OwnLicenseProps {
  id: string;
  children(license: License, owner: User): ReactNode;
}

/** Renders one of the member's licenses from the list that the device keeps. */
export function OwnLicense({ id, children }: OwnLicenseProps): ReactElement {
  const { t } = useTranslation();
  const licenses = useLicenses();
  const license = licenses.data?.find((candidate) => candidate.id === id);
  return (
    <MemberOnly>
      {(user) => (
        <QueryContent query={licenses}>
          {() =>
            license ? (
              children(license, user)
            ) : (
              <EmptyState icon="card-off-outline" title={t('errors.not_found')} />
            )
          }
        </QueryContent>
      )}
    </MemberOnly>
  );
}
