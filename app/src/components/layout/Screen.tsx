import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from '../../config/tokens';
import { goBack } from '../../lib/navigation';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Page } from './Page';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  onBack?(): void;
  children: ReactNode;
}

/** A screen that is pushed above the tabs. */
export function Screen({
  title,
  subtitle,
  actions,
  onBack = goBack,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const header = (
    <>
      <IconButton icon="arrow-left" label={t('actions.back')} onPress={onBack} />
      <View className="flex-1 p-1">
        <Text
          variant="heading"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </>
  );
  return <Page header={header}>{children}</Page>;
}
