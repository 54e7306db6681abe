import { buildPassQrText } from '@sumbi/core/bookings/pass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useTheme } from '../../../hooks/useTheme';

const QR_SIZE = 168;

/** Scanners need dark modules on a light margin, so the dark theme does not invert it. */
export default function PassQrCode({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('bookings');
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('pass.qrCode')} className="p-6">
      <QRCode
        value={buildPassQrText(code)}
        size={QR_SIZE}
        color={colors.media}
        backgroundColor={colors.onMedia}
      />
    </View>
  );
}
