import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useIsOnline } from '../../hooks/useIsOnline';

interface PhotoFormContentProps {
  /** What the form's PhotoField reports through `onPendingChange`. */
  isPhotoPending: boolean;
  isSaving: boolean;
  onSave(): void;
  children: ReactNode;
}

/** A form's fields above a Save button that waits for a connection and for the photo's upload. */
export function PhotoFormContent({
  isPhotoPending,
  isSaving,
  onSave,
  children,
}: PhotoFormContentProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const saveButton = (
    <Button
      label={t('actions.save')}
      disabled={!isOnline || isPhotoPending}
      loading={isSaving}
      onPress={onSave}
    />
  );
  return <ScrollContent footer={saveButton}>{children}</ScrollContent>;
}
