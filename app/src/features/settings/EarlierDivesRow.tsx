import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { usePreference } from '../../stores/preferenceStore';
import { EarlierDivesSheet } from '../logbook/list/EarlierDivesSheet';

export function EarlierDivesRow(): ReactElement {
  const { t } = useTranslation('logbook');
  const [isEditing, setIsEditing] = useState(false);
  const firstDiveNo = usePreference('earlierDiveCount') + 1;
  return (
    <>
      <ListRow
        icon="counter"
        title={t('earlierDives.title')}
        subtitle={t('earlierDives.firstNumber', { number: firstDiveNo })}
        onPress={() => setIsEditing(true)}
      />
      <EarlierDivesSheet visible={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}
