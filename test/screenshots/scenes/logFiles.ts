import type { Page } from 'playwright-core';
import { chooseLogFiles } from '../../support/logFileFixtures';
import type { Scene, Translate } from '../scene';

function createImportScene(
  name: string,
  fileNames: string[],
  continueScene?: Scene['prepare'],
): Scene {
  return {
    name,
    viewer: 'newcomer',
    path: '/dives/import',
    async prepare(page, t) {
      await chooseLogFiles(page, t('logFiles:import.chooseFiles'), fileNames);
      await page.getByRole('button', { name: t('logFiles:files.add') }).waitFor();
      await continueScene?.(page, t);
    },
  };
}

function createClickStep(
  key: string,
  values?: Record<string, unknown>,
): (page: Page, t: Translate) => Promise<void> {
  return (page, t) => page.getByRole('button', { name: t(`logFiles:${key}`, values) }).click();
}

const answerDateOrder = (page: Page): Promise<void> => page.getByRole('radio').first().click();

export default [
  { name: 'import-start', viewer: 'newcomer', path: '/dives/import' },
  createImportScene('import-preview', ['jeju.ssrf', 'palau.uddf']),
  createImportScene('import-question', ['untidy-sheet.csv']),
  createImportScene('import-encoding', ['korean-names-only.csv']),
  createImportScene('import-problems', ['untidy-sheet.csv'], answerDateOrder),
  createImportScene('import-columns', ['korean-excel.csv'], createClickStep('columns.title')),
  createImportScene('import-repair', ['untidy-sheet.csv'], async (page, t) => {
    await answerDateOrder(page);
    await createClickStep('repair.action')(page, t);
  }),
  createImportScene('import-match', ['sheet.csv', 'korean-excel.csv'], async (page, t) => {
    await page.getByRole('radio', { name: t('logFiles:preview.filters.matches') }).click();
    await page
      .getByRole('radio', { name: t('logFiles:choices.keepBoth') })
      .scrollIntoViewIfNeeded();
  }),
  createImportScene('import-sites', ['jeju.ssrf', 'sheet.csv'], createClickStep('siteLinks.title')),
  createImportScene('import-result', ['jeju.ssrf'], async (page, t) => {
    await createClickStep('preview.save', { count: 3 })(page, t);
    await page.getByRole('button', { name: t('logFiles:result.openLog') }).waitFor();
  }),
  { name: 'export', viewer: 'diver', path: '/dives/export' },
  {
    name: 'export-print',
    viewer: 'diver',
    path: '/dives/export',
    prepare: createClickStep('formats.print'),
  },
  { name: 'export-empty', viewer: 'newcomer', path: '/dives/export' },
] satisfies Scene[];
