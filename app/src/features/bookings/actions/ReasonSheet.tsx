import {
  bookingNoteSchema,
  OPERATOR_REASONS,
  type Booking,
  type OperatorReason,
} from '@sumbi/core/bookings/booking';
import { decideAction } from '@sumbi/core/bookings/stateMachine';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/fields/FormTextField';
import { FormSheet, useSheetDiscardGuard } from '../../../components/FormSheet';
import { PillGroup } from '../../../components/PillGroup';
import { Text } from '../../../components/Text';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useBookingTexts } from '../useBookingTexts';
import { useBookingAction, useIsActionPending } from './useBookingAction';

/** The actions that refuse or end something. They ask first, and take a note. */
export const REASON_ACTIONS = ['decline', 'cancel', 'no_show', 'decline_change'] as const;

export interface ReasonRequest {
  booking: Booking;
  action: (typeof REASON_ACTIONS)[number];
}

type ReasonSheetProps = ReasonRequest & { onClose(): void };

const noteFormSchema = z.object({ note: bookingNoteSchema });

function ReasonForm({ booking, action, onClose }: ReasonSheetProps): ReactElement {
  const { t } = useTranslation('bookings');
  const { getGuestName, getResortName, formatStay } = useBookingTexts();
  const runAction = useBookingAction();
  const isPending = useIsActionPending(booking.id, action);
  const [reason, setReason] = useState<OperatorReason>();
  const form = useSchemaForm(noteFormSchema, { note: '' });
  useSheetDiscardGuard(form.formState.isDirty);

  const decision = decideAction(booking, action, booking.viewerRoles);
  const actsAsGuest = decision.isAllowed && decision.role === 'guest';
  const needsReason = !actsAsGuest && (action === 'decline' || action === 'cancel');
  const submitForm = form.handleSubmit(({ note }) =>
    runAction({ booking, action, input: { reason, note }, onApplied: onClose }),
  );
  return (
    <>
      <View className="rounded-control bg-inset p-3">
        <Text variant="strong">
          {actsAsGuest ? getResortName(booking.resort) : getGuestName(booking)}
        </Text>
        <Text variant="caption">{formatStay(booking)}</Text>
      </View>
      {needsReason && (
        <PillGroup
          label={t('reasonSheet.reason')}
          options={OPERATOR_REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }))}
          value={reason}
          onChange={setReason}
        />
      )}
      <FormTextField
        control={form.control}
        name="note"
        label={t(actsAsGuest ? 'noteToResort' : 'noteToGuest')}
        multiline
      />
      <Button
        variant="danger"
        label={t(`actions.${action}`)}
        disabled={needsReason && !reason}
        loading={isPending}
        onPress={submitForm}
      />
    </>
  );
}

export function ReasonSheet(props: ReasonSheetProps): ReactElement {
  const { t } = useTranslation('bookings');
  return (
    <FormSheet title={t(`reasonSheet.titles.${props.action}`)} onClose={props.onClose}>
      <ReasonForm {...props} />
    </FormSheet>
  );
}
