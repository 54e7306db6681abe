import type { ReactElement } from 'react';
import { LogList } from '../../features/logbook/list/LogList';
import { LogbookGate } from '../../features/logbook/LogbookGate';
import { TabScreen } from '../../features/shell/TabScreen';

export default function LogScreen(): ReactElement {
  return (
    <TabScreen destination="log">
      <LogbookGate>{() => <LogList />}</LogbookGate>
    </TabScreen>
  );
}
