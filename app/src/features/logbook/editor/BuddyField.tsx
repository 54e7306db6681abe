import { listBuddies } from '@sumbi/core/dives/buddies';
import type { Buddy } from '@sumbi/core/dives/dive';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { MemberPickerSheet } from '../../members/MemberPickerSheet';
import { collectBuddies, type DiveFormValues } from './diveFormValues';
import { ListField } from './ListField';
import { useLatestDiveFinder } from './useLatestDiveFinder';

export function BuddyField(): ReactElement {
  const { t } = useTranslation('logbook');
  const findLatestDive = useLatestDiveFinder();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController<DiveFormValues, 'buddies'>({ name: 'buddies' });
  const { items, text } = field.value;

  function addBuddy(buddy: Buddy): void {
    const otherBuddies = items.filter(({ userId }) => userId === null || userId !== buddy.userId);
    field.onChange({ items: [...otherBuddies, buddy], text: '' });
  }

  /** A member who was tagged before is tagged again, which needs no connection. */
  function addEarlierBuddy(name: string): void {
    const hasName = (buddy: Buddy): boolean => buddy.name === name;
    const dive = findLatestDive((fields) => listBuddies(fields).some(hasName));
    addBuddy((dive && listBuddies(dive).find(hasName)) ?? { userId: null, name });
  }

  return (
    <View>
      <ListField
        label={t('fields.buddies')}
        placeholder={t('editor.placeholders.buddies')}
        source="buddyName"
        items={items.map(({ userId, name }) => ({
          name,
          label: userId ? `@${name || t('member')}` : name,
        }))}
        text={text}
        error={fieldState.error?.message}
        onChangeText={(newText) => field.onChange({ items, text: newText })}
        onAddText={() => field.onChange({ items: collectBuddies(field.value), text: '' })}
        onAddSuggestion={addEarlierBuddy}
        onRemove={(removedIndex) =>
          field.onChange({ items: items.filter((_, index) => index !== removedIndex), text })
        }
      >
        <Pill icon="at" label={t('editor.tagMember')} onPress={() => setIsPickerOpen(true)} />
      </ListField>
      {items.some((buddy) => buddy.userId) && <Text variant="caption">{t('editor.tagHint')}</Text>}
      <MemberPickerSheet
        visible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(member) => addBuddy({ userId: member.id, name: member.displayName })}
      />
    </View>
  );
}
