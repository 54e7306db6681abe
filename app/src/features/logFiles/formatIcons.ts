import type { LogFormat } from '@sumbi/core/logFiles/logFile';
import type { IconName } from '../../components/Icon';

export const FORMAT_ICONS: Record<LogFormat | 'print', IconName> = {
  subsurface: 'notebook-outline',
  uddf: 'swap-horizontal',
  fit: 'watch',
  csv: 'table',
  backup: 'shield-check-outline',
  print: 'printer-outline',
};
