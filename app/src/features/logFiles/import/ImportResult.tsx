import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/layout/Columns';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { EmptyState } from '../../../components/states/EmptyState';
import { routes } from '../../../config/routes';
import { openTab } from '../../../lib/navigation';
import { describeChanges } from './importTexts';
import type { ImportReceipt } from './importTransaction';

interface ImportResultProps {
  receipt: ImportReceipt;
  onChooseFiles(): void;
  onUndo(): void;
}

export function ImportResult({ receipt, onChooseFiles, onUndo }: ImportResultProps): ReactElement {
  const { t } = useTranslation('logFiles');
  const footer = (
    <Columns minColumnWidth={240}>
      <Button label={t('result.openLog')} onPress={() => openTab(routes.log)} />
      <Button variant="secondary" label={t('result.importMore')} onPress={onChooseFiles} />
    </Columns>
  );
  return (
    <ScrollContent footer={footer}>
      <EmptyState
        icon="check"
        tone="success"
        title={describeChanges(receipt.addedIds.length, receipt.merges.length)}
        hint={t('result.hint')}
        action={{ variant: 'text', icon: 'undo', label: t('undo.action'), onPress: onUndo }}
      />
    </ScrollContent>
  );
}
