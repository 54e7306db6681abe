import type { Booking } from '@sumbi/core/bookings/booking';
import { formatPassCode } from '@sumbi/core/bookings/pass';
import { lazy, Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';

// Keeps the QR encoder out of the first load.
const PassQrCode = lazy(() => import('./PassQrCode'));

export function PassCard({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation('bookings');
  return (
    <View className="items-center gap-3 rounded-card bg-brandStart px-5 py-5">
      <Text variant="heading" color="onMedia" role="heading" aria-level={2}>
        {t('pass.title')}
      </Text>
      <View className="min-h-[216px] min-w-[216px] rounded-2xl bg-onMedia">
        <Suspense>
          <PassQrCode code={booking.code} />
        </Suspense>
      </View>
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
  );
}
