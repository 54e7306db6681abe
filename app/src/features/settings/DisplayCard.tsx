import { THEMES, type ThemeSetting } from '@sumbi/core/accounts/user';
import { LOCALES, type Locale } from '@sumbi/core/contract/fields';
import { unitSystemSchema } from '@sumbi/core/dives/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { PillGroup } from '../../components/PillGroup';
import { updatePreferences, usePreference } from '../../stores/preferenceStore';

// Untranslated, so that readers find their language whichever one is on screen.
const LANGUAGE_NAMES: Record<Locale, string> = {
  ko: '한국어',
  en: 'English',
  ja: '日本語',
  zh: '简体中文',
};

const THEME_ICONS: Record<ThemeSetting, IconName> = {
  system: 'cellphone',
  light: 'white-balance-sunny',
  dark: 'weather-night',
};

/** The settings that a guest can change too. */
export function DisplayCard(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Card title={t('display.title')}>
      <PillGroup
        label={t('display.language')}
        options={LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={usePreference('locale')}
        onChange={(locale) => updatePreferences({ locale })}
      />
      <PillGroup
        label={t('display.theme')}
        options={THEMES.map((value) => ({
          value,
          label: t(`themes.${value}`),
          icon: THEME_ICONS[value],
        }))}
        value={usePreference('theme')}
        onChange={(theme) => updatePreferences({ theme })}
      />
      <PillGroup
        label={t('display.units')}
        options={unitSystemSchema.options.map((value) => ({ value, label: t(`units.${value}`) }))}
        value={usePreference('units')}
        onChange={(units) => updatePreferences({ units })}
      />
    </Card>
  );
}
