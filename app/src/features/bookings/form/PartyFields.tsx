import { MAX_DIVERS, type PartyMember } from '@sumbi/core/bookings/booking';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Stepper } from '../../../components/fields/Stepper';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useCurrentUser } from '../../../stores/sessionStore';
import { useBookingTexts } from '../useBookingTexts';
import { PartyMemberSheet } from './PartyMemberSheet';

const BLANK_MEMBER: PartyMember = { name: '', certLevel: null, rentals: {} };

interface PartyValues {
  divers: number;
  party: PartyMember[];
}

interface PartyFieldsProps {
  /** Prefills the first named diver with the signed-in member. */
  includesSelf?: boolean;
}

/** The diver count and the named divers of the surrounding FormProvider. */
export function PartyFields({ includesSelf }: PartyFieldsProps): ReactElement {
  const { t } = useTranslation('bookings');
  const { formatPartyDetails } = useBookingTexts();
  const user = useCurrentUser();
  const { value: divers, onChange: setDivers } = useController<PartyValues, 'divers'>({
    name: 'divers',
  }).field;
  const { value: party, onChange: setParty } = useController<PartyValues, 'party'>({
    name: 'party',
  }).field;
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const newMember =
    includesSelf && user && party.length === 0
      ? { ...BLANK_MEMBER, name: user.displayName, certLevel: user.certLevel }
      : BLANK_MEMBER;

  function saveMember(index: number, member: PartyMember): void {
    const nextParty = [...party];
    nextParty[index] = member;
    setDivers(Math.max(divers, nextParty.length));
    setParty(nextParty);
    setEditedIndex(null);
  }

  return (
    <>
      <Stepper
        label={t('party.divers')}
        value={divers}
        min={Math.max(1, party.length)}
        max={MAX_DIVERS}
        onChange={setDivers}
      />
      {party.length > 0 && (
        <View className="overflow-hidden rounded-2xl border border-border">
          {party.map((member, index) => (
            <ListRow
              key={index}
              title={member.name}
              subtitle={formatPartyDetails(member)}
              onPress={() => setEditedIndex(index)}
              trailing={
                <IconButton
                  icon="close"
                  color="muted"
                  label={t('party.remove', { name: member.name })}
                  onPress={() =>
                    setParty(party.filter((_member, otherIndex) => otherIndex !== index))
                  }
                />
              }
            />
          ))}
        </View>
      )}
      {party.length < MAX_DIVERS && (
        <Button
          variant="secondary"
          icon="account-plus-outline"
          label={t('party.add')}
          onPress={() => setEditedIndex(party.length)}
        />
      )}
      {includesSelf && <Text variant="caption">{t('party.hint')}</Text>}
      {editedIndex !== null && (
        <PartyMemberSheet
          member={party[editedIndex] ?? newMember}
          onSave={(member) => saveMember(editedIndex, member)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
