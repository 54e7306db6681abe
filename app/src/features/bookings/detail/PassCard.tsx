import type { Booking } from '@sumbi/core/bookings/booking';
import { formatPassCode } from '@sumbi/core/bookings/pass';
import { clsx } from 'clsx';
import { lazy, Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFontScale } from '../../../components/fontScale';
import { Text } from '../../../components/Text';
import { useMeasuredWidth } from '../../../hooks/useMeasuredWidth';

// Keeps the QR encoder out of the first load.
const PassQrCode = lazy(() => import('./PassQrCode'));

/** From this width, the code fits beside its QR code. */
const ROW_LAYOUT_MIN_WIDTH = 500;

export function PassCard({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation('bookings');
  const [width, measureWidth] = useMeasuredWidth();
  const isRow = width >= ROW_LAYOUT_MIN_WIDTH * useFontScale();
  const heading = (
    <Text variant="heading" color="onMedia" role="heading" aria-level={2}>
      {t('pass.title')}
    </Text>
  );
  return (
    <View
      onLayout={measureWidth}
      className={clsx('items-center gap-3 rounded-card bg-brandStart p-5', isRow && 'flex-row')}
    >
      {!isRow && heading}
      <View className="min-h-[216px] min-w-[216px] rounded-2xl bg-onMedia">
        <Suspense>
          <PassQrCode code={booking.code} />
        </Suspense>
      </View>
      <View className="shrink grow items-center gap-3">
        {isRow && heading}
        <Text
          testID="pass-code"
          selectable
          variant="display"
          color="onMedia"
          style={{ letterSpacing: 4 }}
        >
          {formatPassCode(booking.code)}
        </Text>
        <Text variant="caption" color="onMedia" className="text-center">
          {t(booking.state === 'checked_in' ? 'pass.usedHint' : 'pass.hint')}
        </Text>
      </View>
    </View>
  );
}
