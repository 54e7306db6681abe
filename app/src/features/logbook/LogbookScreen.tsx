import type { ComponentProps, ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { routes } from '../../config/routes';
import { goBack } from '../../lib/navigation';
import { LogbookGate } from './LogbookGate';

type LogbookScreenProps = Pick<ComponentProps<typeof Screen>, 'title' | 'subtitle' | 'actions'> &
  ComponentProps<typeof LogbookGate>;

export function leaveLogbookScreen(): void {
  goBack(routes.log);
}

/** A screen above the Log tab whose content needs the open logbook. */
export function LogbookScreen({ children, ...screenProps }: LogbookScreenProps): ReactElement {
  return (
    <Screen {...screenProps} onBack={leaveLogbookScreen}>
      <LogbookGate>{children}</LogbookGate>
    </Screen>
  );
}
