import type { LogFormat } from '@sumbi/core/logFiles/logFile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { FORMAT_ICONS } from '../formatIcons';
import { IntroCard } from '../IntroCard';
import { describeChanges } from './importTexts';
import type { ImportReceipt } from './importTransaction';

const FORMATS: LogFormat[] = ['subsurface', 'uddf', 'fit', 'csv', 'backup'];

interface ImportStartProps {
  receipt: ImportReceipt | null;
  onChooseFiles(): void;
  onUndo(): void;
}

export function ImportStart({ receipt, onChooseFiles, onUndo }: ImportStartProps): ReactElement {
  const { t } = useTranslation('logFiles');
  const { formatDateTime } = useFormatters();
  return (
    <ScrollContent
      footer={
        <Button
          icon="folder-open-outline"
          label={t('import.chooseFiles')}
          onPress={onChooseFiles}
        />
      }
    >
      <IntroCard icon="tray-arrow-down" title={t('import.headline')} hint={t('import.hint')} />
      {receipt && (
        <Card title={t('undo.lastImport')}>
          <View>
            <Text>{describeChanges(receipt.addedIds.length, receipt.merges.length)}</Text>
            <Text variant="caption">{formatDateTime(receipt.importedAt)}</Text>
          </View>
          <Button variant="secondary" icon="undo" label={t('undo.action')} onPress={onUndo} />
        </Card>
      )}
      <Card flush title={t('import.formatsTitle')} className="pb-2">
        {FORMATS.map((format) => (
          <ListRow
            key={format}
            icon={FORMAT_ICONS[format]}
            title={t(`formats.${format}`)}
            subtitle={t(`import.formatHints.${format}`)}
          />
        ))}
      </Card>
    </ScrollContent>
  );
}
