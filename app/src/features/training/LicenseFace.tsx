import type { License } from '@sumbi/core/training/license';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';

function LicenseFact({
  label,
  value,
  isLarge,
}: {
  label: string;
  value: string;
  isLarge: boolean;
}): ReactElement {
  return (
    <View className="shrink">
      <Text variant="caption" color="onMedia">
        {label}
      </Text>
      <Text variant={isLarge ? 'title' : 'strong'} color="onMedia">
        {value}
      </Text>
    </View>
  );
}

/** The license drawn as a card. With `holderName` it is large enough to read across a desk. */
export function LicenseFace({
  license,
  holderName,
}: {
  license: License;
  holderName?: string;
}): ReactElement {
  const { t } = useTranslation('training');
  const { formatDate } = useFormatters();
  const { colors } = useTheme();
  const isLarge = holderName !== undefined;
  return (
    <View className="overflow-hidden rounded-card bg-brandStart">
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 100 60"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path d="M0 36 Q25 26 50 34 T100 26 V60 H0Z" fill={colors.media} opacity={0.12} />
        <Path d="M0 52 Q30 40 58 48 T100 42 V60 H0Z" fill={colors.media} opacity={0.14} />
      </Svg>
      <View className="gap-1 p-5">
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="strong" color="onMedia" className="shrink">
            {license.agency}
          </Text>
          {license.verified && (
            <Badge tone="success" icon="check-decagram-outline" label={t('licenses.checked')} />
          )}
        </View>
        <Text variant={isLarge ? 'display' : 'title'} color="onMedia">
          {license.level}
        </Text>
        <View className="mt-5 flex-row flex-wrap gap-x-8 gap-y-3">
          {isLarge && <LicenseFact isLarge label={t('licenses.holder')} value={holderName} />}
          <LicenseFact isLarge={isLarge} label={t('licenses.number')} value={license.number} />
          <LicenseFact
            isLarge={isLarge}
            label={t('licenses.issuedOn')}
            value={formatDate(license.issuedOn)}
          />
        </View>
      </View>
    </View>
  );
}
