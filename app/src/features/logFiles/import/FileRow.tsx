import type { CsvOptions, LogProblem } from '@sumbi/core/logFiles/logFile';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { joinFacts } from '../../../lib/joinFacts';
import { FORMAT_ICONS } from '../formatIcons';
import { ColumnSheet } from './ColumnSheet';
import { FileQuestion } from './FileQuestion';
import { describeFileError, describeProblem } from './importTexts';
import type { ImportFile } from './useImportFiles';

const PROBLEMS_PER_STEP = 5;

interface FileRowProps {
  file: ImportFile;
  onChangeOptions(options: CsvOptions): void;
  onRemove(): void;
}

function FileProblems({ problems }: { problems: LogProblem[] }): ReactElement {
  const { t } = useTranslation('logFiles');
  const [shownCount, setShownCount] = useState(PROBLEMS_PER_STEP);
  const hiddenCount = problems.length - shownCount;
  const showMore = {
    label: t('files.moreProblems', { total: hiddenCount }),
    onPress: (): void => setShownCount(shownCount * PROBLEMS_PER_STEP),
  };
  return (
    <Notice
      tone="warning"
      message={problems.slice(0, shownCount).map(describeProblem).join('\n')}
      action={hiddenCount > 0 ? showMore : undefined}
    />
  );
}

/** A chosen file with what was read from it, or why it was not. */
export function FileRow({ file, onChangeOptions, onRemove }: FileRowProps): ReactElement {
  const { source, logFile, dives } = file;
  const { question, columns, encoding, problems = [] } = logFile ?? {};
  const { t } = useTranslation(['logFiles', 'logbook']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unusedHeaders = (columns ?? [])
    .filter(({ field, example }) => !field && example)
    .map(({ header, example }) => header || example);
  return (
    <View className="gap-2 border-b border-border px-4 py-3">
      <View className="-mr-2 flex-row items-center gap-3">
        <IconTile
          icon={logFile ? FORMAT_ICONS[logFile.format] : 'file-alert-outline'}
          tone={logFile ? 'accent' : 'danger'}
        />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {source.name}
          </Text>
          {logFile && (
            <Text variant="caption">
              {joinFacts([
                t(`formats.${logFile.format}`),
                encoding && t(`encodings.${encoding}`),
                !question && t('logbook:diveCount', { count: dives.length }),
              ])}
            </Text>
          )}
        </View>
        <IconButton
          icon="close"
          color="muted"
          label={t('files.remove', { name: source.name })}
          onPress={onRemove}
        />
      </View>
      {!logFile && <Notice tone="danger" message={describeFileError(file.error)} />}
      {question && <FileQuestion question={question} onAnswer={onChangeOptions} />}
      {problems.length > 0 && <FileProblems problems={problems} />}
      {!question && unusedHeaders.length > 0 && (
        <Text variant="caption" numberOfLines={3}>
          {t('columns.unused', { headers: unusedHeaders.join(', ') })}
        </Text>
      )}
      {columns && (
        <Button
          variant="secondary"
          icon="table-edit"
          label={t('columns.title')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {file.options.dateOrder && (
        <Button
          variant="text"
          label={t('files.changeDateOrder')}
          onPress={() => onChangeOptions({ dateOrder: undefined })}
        />
      )}
      {columns && isSheetOpen && (
        <ColumnSheet
          columns={columns}
          encoding={encoding}
          onApply={onChangeOptions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
