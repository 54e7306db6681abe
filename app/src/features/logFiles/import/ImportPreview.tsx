import type { CheckedDive } from '@sumbi/core/logFiles/review/checkDive';
import type { PlanEntry } from '@sumbi/core/logFiles/review/planImport';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ItemList } from '../../../components/layout/ItemList';
import { PillGroup } from '../../../components/PillGroup';
import { Text } from '../../../components/Text';
import { layout } from '../../../config/tokens';
import { useFormatters } from '../../../hooks/useFormatters';
import { SeaCard, SeaCardFigures } from '../../logbook/SeaCard';
import { EntryCard } from './EntryCard';
import { FilesCard } from './FilesCard';
import { ImportOptionsCard } from './ImportOptionsCard';
import { RepairSheet } from './RepairSheet';
import type { ImportFiles } from './useImportFiles';
import type { ImportReview } from './useImportReview';

const FILTERS = {
  all: () => true,
  repair: ({ action }) => action === 'repair',
  matches: ({ match }) => match !== null,
  remarks: ({ dive }) => dive.problems.length > 0,
} satisfies Record<string, (entry: PlanEntry) => boolean>;
type FilterName = keyof typeof FILTERS;

interface ImportPreviewProps {
  importFiles: ImportFiles;
  review: ImportReview;
  onSave(): void;
}

function SaveBar({ importFiles, review, onSave }: ImportPreviewProps): ReactElement {
  const { t } = useTranslation('logFiles');
  const count = review.plan.additions.length + review.plan.merges.length;
  const hasQuestion = importFiles.files.some(({ logFile }) => logFile?.question);
  return (
    <View className="items-center border-t border-border bg-bar">
      <View className="w-full gap-2 px-4 py-3" style={{ maxWidth: layout.contentMaxWidth }}>
        {hasQuestion && (
          <Text variant="caption" className="text-center">
            {t('preview.answerFirst')}
          </Text>
        )}
        <Button
          label={
            count > 0
              ? t('preview.save', { count })
              : t(hasQuestion || review.isStale ? 'import.title' : 'preview.nothingNew')
          }
          disabled={count === 0 || hasQuestion}
          loading={review.isStale}
          onPress={onSave}
        />
      </View>
    </View>
  );
}

export function ImportPreview(props: ImportPreviewProps): ReactElement {
  const { importFiles, review } = props;
  const { entries, additions } = review.plan;
  const { t } = useTranslation('logFiles');
  const { formatNumber } = useFormatters();
  const [chosenFilter, setChosenFilter] = useState<FilterName>('repair');
  const [repairedDive, setRepairedDive] = useState<CheckedDive | null>(null);

  const formatCount = (name: FilterName): string =>
    formatNumber(entries.filter(FILTERS[name]).length);
  const filterNames = (Object.keys(FILTERS) as FilterName[]).filter((name) =>
    entries.some(FILTERS[name]),
  );
  const filter = filterNames.includes(chosenFilter) ? chosenFilter : 'all';

  const header = (
    <View className="gap-3 pt-1">
      {entries.length > 0 && (
        <SeaCard>
          <SeaCardFigures
            stats={[
              { label: t('preview.newDives'), value: formatNumber(additions.length) },
              { label: t('preview.filters.matches'), value: formatCount('matches') },
              { label: t('preview.filters.repair'), value: formatCount('repair') },
            ]}
          />
        </SeaCard>
      )}
      <FilesCard importFiles={importFiles} />
      <ImportOptionsCard review={review} />
      {filterNames.length > 1 && (
        <PillGroup
          label={t('preview.filterLabel')}
          options={filterNames.map((name) => ({
            value: name,
            label: `${t(`preview.filters.${name}`)} ${formatCount(name)}`,
          }))}
          value={filter}
          onChange={setChosenFilter}
        />
      )}
    </View>
  );

  return (
    <View className="flex-1">
      <ItemList
        data={entries.filter(FILTERS[filter])}
        getKey={({ dive }) => dive.key}
        header={header}
        renderItem={(entry) => (
          <EntryCard
            entry={entry}
            onChoose={(action) => review.chooseAction(entry.dive.key, action)}
            onRepair={() => setRepairedDive(entry.dive)}
          />
        )}
      />
      <SaveBar {...props} />
      {repairedDive && (
        <RepairSheet
          dive={repairedDive}
          onRepaired={importFiles.replaceDive}
          onClose={() => setRepairedDive(null)}
        />
      )}
    </View>
  );
}
