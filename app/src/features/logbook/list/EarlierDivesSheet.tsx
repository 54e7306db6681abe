import { MAX_EARLIER_DIVE_COUNT, preferencesSchema } from '@sumbi/core/accounts/user';
import { parseDecimal } from '@sumbi/core/text/decimal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/fields/TextField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { updatePreferences, usePreference } from '../../../stores/preferenceStore';

function EarlierDivesForm({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation(['logbook', 'common']);
  const storedCount = usePreference('earlierDiveCount');
  const [text, setText] = useState(String(storedCount));
  const { success: isValid, data: earlierDiveCount = 0 } =
    preferencesSchema.shape.earlierDiveCount.safeParse(parseDecimal(text) ?? 0);
  return (
    <>
      <Text>{t('earlierDives.explanation')}</Text>
      <TextField
        label={t('earlierDives.label')}
        keyboardType="number-pad"
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        hint={t('earlierDives.firstNumber', { number: earlierDiveCount + 1 })}
        error={isValid ? undefined : t('earlierDives.invalid', { max: MAX_EARLIER_DIVE_COUNT })}
      />
      <Button
        label={t('common:actions.save')}
        disabled={!isValid}
        onPress={() => {
          updatePreferences({ earlierDiveCount });
          onClose();
        }}
      />
    </>
  );
}

export function EarlierDivesSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('logbook');
  return (
    <Sheet visible={visible} title={t('earlierDives.title')} onClose={onClose}>
      <EarlierDivesForm onClose={onClose} />
    </Sheet>
  );
}
