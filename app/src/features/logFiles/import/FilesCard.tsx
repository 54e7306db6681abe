import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FileRow } from './FileRow';
import type { ImportFile, ImportFiles } from './useImportFiles';

/** A dive watch exports one file for each dive, so a long list is folded. */
const UNFOLDED_FILE_COUNT = 3;

function needsAttention({ logFile }: ImportFile): boolean {
  return !logFile || logFile.format === 'csv' || logFile.problems.length > 0;
}

export function FilesCard({ importFiles }: { importFiles: ImportFiles }): ReactElement {
  const { files, addFiles, changeOptions, removeFile } = importFiles;
  const { t } = useTranslation('logFiles');
  const [showsAll, setShowsAll] = useState(false);
  const shownFiles = files.filter(
    (file, index) => showsAll || index < UNFOLDED_FILE_COUNT || needsAttention(file),
  );
  return (
    <Card flush>
      {shownFiles.map((file) => (
        <FileRow
          key={file.id}
          file={file}
          onChangeOptions={(options) => changeOptions(file, options)}
          onRemove={() => removeFile(file)}
        />
      ))}
      {shownFiles.length < files.length && (
        <Button
          variant="text"
          label={t('files.showAll', { total: files.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      <Button variant="text" icon="plus" label={t('files.add')} onPress={addFiles} />
    </Card>
  );
}
