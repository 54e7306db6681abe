import type { Booking } from '@sumbi/core/bookings/booking';
import { buildPassQrText, formatPassCode } from '@sumbi/core/bookings/pass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../hooks/useTheme';

const QR_SIZE = 168;

export function PassCard({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation('bookings');
  const { colors } = useTheme();
  return (
    <View className="items-center gap-3 rounded-card bg-brandStart px-5 py-5">
      <Text variant="heading" color="onMedia" role="heading" aria-level={2}>
        {t('pass.title')}
      </Text>
      {/* Scanners need dark modules on a light margin, so the dark theme does not invert it. */}
      <View
        accessible
        role="img"
        aria-label={t('pass.qrCode')}
        className="rounded-2xl bg-onMedia p-6"
      >
        <QRCode
          value={buildPassQrText(booking.code)}
          size={QR_SIZE}
          color={colors.media}
          backgroundColor={colors.onMedia}
        />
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
