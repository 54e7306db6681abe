import { RESORT_LANGUAGE_NAMES, type Resort } from '@sumbi/core/places/resort';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { showErrorToast } from '../../../services/toast';

const WEB_SCHEME = /^https?:\/\//i;

export function ResortContactRows({ resort }: { resort: Resort }): ReactElement {
  const { t } = useTranslation('places');
  const { languages, phone, contactEmail, website } = resort;

  function openLink(url: string): void {
    // A tablet has no dialler, and a phone may have no mail app.
    Linking.openURL(url).catch(() => showErrorToast(t('resort.linkFailed')));
  }

  return (
    <>
      {languages.length > 0 && (
        <ListRow
          icon="translate"
          title={t('resort.languages')}
          subtitle={languages.map((code) => RESORT_LANGUAGE_NAMES[code] ?? code).join(' · ')}
        />
      )}
      {phone ? (
        <ListRow
          icon="phone-outline"
          title={t('resort.phone')}
          subtitle={phone}
          onPress={() => openLink(`tel:${phone.replace(/[^+\d]/g, '')}`)}
        />
      ) : null}
      {contactEmail ? (
        <ListRow
          icon="email-outline"
          title={t('resort.email')}
          subtitle={contactEmail}
          onPress={() => openLink(`mailto:${contactEmail}`)}
        />
      ) : null}
      {website ? (
        <ListRow
          icon="web"
          title={t('resort.website')}
          subtitle={website.replace(WEB_SCHEME, '')}
          onPress={() => openLink(WEB_SCHEME.test(website) ? website : `https://${website}`)}
        />
      ) : null}
    </>
  );
}
