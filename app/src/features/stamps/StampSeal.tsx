import { getPlaceName } from '@sumbi/core/places/placeName';
import type { StampKind } from '@sumbi/core/stamps/stamp';
import { router } from 'expo-router';
import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { routes } from '../../config/routes';
import type { ColorName } from '../../config/tokens';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { LANGUAGE_TAGS } from '../../lib/formatters';
import { openTab } from '../../lib/navigation';
import { usePlace } from '../places/placeStore';
import type { StampSlot } from './stampSlots';

const SEAL_SIZE = 64;

const SEAL_COLORS: Record<StampKind | 'unearned', { stroke: ColorName; fill: ColorName }> = {
  site_visit: { stroke: 'accent', fill: 'accentTint' },
  resort_checkin: { stroke: 'resort', fill: 'resortTint' },
  dive_milestone: { stroke: 'success', fill: 'successTint' },
  unearned: { stroke: 'inputBorder', fill: 'inset' },
};

function Seal({ kind, refId, earnedAt }: StampSlot): ReactElement {
  const { colors } = useTheme();
  const { stroke, fill } = SEAL_COLORS[earnedAt ? kind : 'unearned'];
  const ring = { cx: 32, cy: 32, stroke: colors[stroke] };
  return (
    <View className="items-center justify-center" style={{ width: SEAL_SIZE, height: SEAL_SIZE }}>
      <Svg width={SEAL_SIZE} height={SEAL_SIZE} viewBox="0 0 64 64" style={StyleSheet.absoluteFill}>
        {earnedAt ? (
          <>
            <Circle
              {...ring}
              r={28}
              fill="none"
              strokeWidth={7}
              strokeDasharray="0.01 8.786"
              strokeLinecap="round"
            />
            <Circle {...ring} r={27.5} fill={colors[fill]} strokeWidth={3} />
            <Circle {...ring} r={23} fill="none" strokeWidth={1} />
          </>
        ) : (
          <Circle {...ring} r={29} fill={colors[fill]} strokeWidth={1.5} strokeDasharray="4 5.11" />
        )}
      </Svg>
      {kind === 'dive_milestone' ? (
        <Text variant="heading" color={earnedAt ? stroke : 'muted'} allowFontScaling={false}>
          {refId}
        </Text>
      ) : (
        <Icon
          name={kind === 'site_visit' ? 'waves' : 'storefront-outline'}
          size={26}
          color={stroke}
        />
      )}
    </View>
  );
}

function openSubject({ kind, refId }: StampSlot): void {
  if (kind === 'dive_milestone') openTab(routes.log);
  else router.push(kind === 'site_visit' ? routes.site(refId) : routes.resort(refId));
}

export function StampSeal({ slot }: { slot: StampSlot }): ReactElement {
  const { t } = useTranslation('stamps');
  const { formatDate } = useFormatters();
  const locale = useLocale();
  const place = usePlace(slot.refId);
  const name = place
    ? getPlaceName(place, locale)
    : t(`kinds.${slot.kind}`, { diveCount: slot.refId });
  const state = slot.earnedAt ? t('earnedOn', { date: formatDate(slot.earnedAt) }) : t('notEarned');
  return (
    <Touchable
      aria-label={`${name}, ${state}`}
      onPress={() => openSubject(slot)}
      className="items-center gap-1 px-0.5"
    >
      <Seal {...slot} />
      <Text
        variant="caption"
        color={slot.earnedAt ? 'title' : 'muted'}
        numberOfLines={3}
        className="text-center"
      >
        {name}
      </Text>
      {slot.earnedAt ? (
        <Text variant="micro" className="text-center">
          {/* Only a numeric date fits a quarter of a narrow window. */}
          {moment(slot.earnedAt).locale(LANGUAGE_TAGS[locale]).format('L')}
        </Text>
      ) : null}
    </Touchable>
  );
}
