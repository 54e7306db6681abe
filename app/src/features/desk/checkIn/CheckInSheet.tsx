import { bookingEndpoints } from '@sumbi/core/bookings/endpoints';
import { formatPassCode, parsePassCode } from '@sumbi/core/bookings/pass';
import { ApiError } from '@sumbi/core/contract/errors';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/fields/TextField';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { describeError } from '../../../lib/errorMessages';
import { joinFacts } from '../../../lib/joinFacts';
import { callApi } from '../../../services/api/api';
import { playSuccessHaptic } from '../../../services/haptics';
import { useBookingAction } from '../../bookings/actions/useBookingAction';
import { refreshBookings } from '../../bookings/bookingQueries';
import { useBookingTexts } from '../../bookings/useBookingTexts';
import { ArrivalDetails } from './ArrivalDetails';
import { PassScanner } from './PassScanner';

/** A pass must be out of view for this long before it counts as scanned again. */
const RESCAN_DELAY_MS = 3000;
const MAX_CODE_TEXT_LENGTH = 20;

function CheckInForm({ resortId }: { resortId: string }): ReactElement {
  const { t } = useTranslation(['desk', 'bookings', 'common']);
  const { getGuestName } = useBookingTexts();
  const runAction = useBookingAction();
  const [codeText, setCodeText] = useState('');
  const lastScan = useRef({ text: '', seenAtMs: 0 });
  const checkIn = useMutation({
    meta: { handlesError: true },
    mutationFn: async (text: string) => {
      const code = parsePassCode(text);
      if (!code) throw new ApiError('pass_not_found');
      return callApi(bookingEndpoints.checkInByCode, { params: { id: resortId }, body: { code } });
    },
    onSuccess: () => {
      playSuccessHaptic();
      void refreshBookings();
    },
  });
  const { data: booking, error } = checkIn;
  const submittedCode = parsePassCode(checkIn.variables ?? '');

  function submitTypedCode(): void {
    if (codeText === '') return;
    checkIn.mutate(codeText);
    // A hand scanner would append the next code to a refused one.
    setCodeText('');
  }

  function handleScan(text: string): void {
    const previous = lastScan.current;
    const seenAtMs = Date.now();
    lastScan.current = { text, seenAtMs };
    if (text !== previous.text || seenAtMs - previous.seenAtMs > RESCAN_DELAY_MS)
      checkIn.mutate(text);
  }

  return (
    <>
      <PassScanner onScan={handleScan} />
      {booking && (
        <Notice
          tone="success"
          icon="check-circle-outline"
          message={joinFacts([
            t('bookings:results.check_in', { name: getGuestName(booking) }),
            t('bookings:diverCount', { count: booking.divers }),
          ])}
          action={{
            label: t('common:actions.undo'),
            onPress: () =>
              runAction({ booking, action: 'undo_check_in', onApplied: checkIn.reset }),
          }}
        />
      )}
      {booking && <ArrivalDetails booking={booking} />}
      {error && (
        <Notice
          tone="danger"
          message={joinFacts([
            submittedCode && formatPassCode(submittedCode),
            describeError(error),
          ])}
        />
      )}
      {!booking && !error && <Notice tone="neutral" message={t('checkIn.hint')} />}
      <View className="flex-row items-end gap-2">
        <TextField
          label={t('checkIn.code')}
          value={codeText}
          onChangeText={setCodeText}
          onSubmitEditing={submitTypedCode}
          // Keeps the focus, for a hand scanner that types one code after another.
          blurOnSubmit={false}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="ascii-capable"
          enterKeyHint="go"
          maxLength={MAX_CODE_TEXT_LENGTH}
          className="flex-1"
        />
        <Button
          label={t('bookings:actions.check_in')}
          disabled={parsePassCode(codeText) === null}
          loading={checkIn.isPending}
          onPress={submitTypedCode}
        />
      </View>
    </>
  );
}

/** Stays open after a check-in, so that a queue of guests needs no further taps. */
export function CheckInSheet({
  resortId,
  onClose,
}: {
  resortId: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('desk');
  return (
    <Sheet visible title={t('checkIn.title')} onClose={onClose}>
      <CheckInForm resortId={resortId} />
    </Sheet>
  );
}
