import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '../../components/BrandMark';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { LIBRARIES_BY_LICENSE } from '../../features/settings/libraryLicenses';
import { showErrorToast } from '../../services/toast';

const SOURCES = [
  {
    id: 'openStreetMap',
    name: 'OpenStreetMap',
    icon: 'map-marker-outline',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    id: 'naturalEarth',
    name: 'Natural Earth',
    icon: 'earth',
    url: 'https://www.naturalearthdata.com/about/terms-of-use/',
  },
  {
    id: 'pretendard',
    name: 'Pretendard',
    icon: 'format-font',
    url: 'https://github.com/orioncactus/pretendard',
  },
  {
    id: 'icons',
    name: 'Material Design Icons',
    icon: 'shape-outline',
    url: 'https://pictogrammers.com/docs/general/license/',
  },
] as const satisfies { id: string; name: string; icon: IconName; url: string }[];

function openLink(url: string): void {
  openURL(url).catch(showErrorToast);
}

export default function CreditsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Screen title={t('credits.title')}>
      <ScrollContent>
        <Card className="items-center">
          <BrandMark size={64} />
          <Text variant="title">
            {t('common:appName')} {Constants.expoConfig?.version}
          </Text>
          <Text className="text-center">{t('credits.tagline')}</Text>
        </Card>
        <Card title={t('credits.contentTitle')}>
          <Text>{t('credits.content')}</Text>
        </Card>
        <Card flush title={t('credits.sourcesTitle')} className="pb-2">
          {SOURCES.map(({ id, name, icon, url }) => (
            <ListRow
              key={id}
              icon={icon}
              title={name}
              subtitle={t(`credits.${id}`)}
              onPress={() => openLink(url)}
            />
          ))}
        </Card>
        <Card flush title={t('credits.librariesTitle')} className="pb-2">
          {Object.entries(LIBRARIES_BY_LICENSE).map(([license, libraries]) => (
            <ListRow
              key={license}
              title={license}
              subtitle={libraries.join(', ')}
              onPress={() => openLink(`https://spdx.org/licenses/${license}.html`)}
            />
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
