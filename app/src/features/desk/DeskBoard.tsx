import type { Board } from '@sumbi/core/bookings/desk';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/fields/SearchField';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { BoardSections } from './BoardSections';
import { CheckInSheet } from './checkIn/CheckInSheet';
import { GuestSearchResults } from './GuestSearchResults';
import { WalkInSheet } from './WalkInSheet';

const BOARD_MAX_WIDTH = 1280;

interface DeskBoardProps {
  board: Board;
  /** When the board was fetched, in milliseconds since the epoch. */
  fetchedAtMs: number;
  onDateChange(date: string): void;
}

export function DeskBoard({ board, fetchedAtMs, onDateChange }: DeskBoardProps): ReactElement {
  const { t } = useTranslation('desk');
  const { formatDateTime } = useFormatters();
  const isOnline = useIsOnline();
  const isWide = useWindowLayout().hasRail;
  const [searchText, setSearchText] = useState('');
  const [openSheet, setOpenSheet] = useState<'checkIn' | 'walkIn' | null>(null);
  const query = searchText.trim();

  /** Both sheets check guests in for today, whichever date the board shows. */
  function openSheetForToday(sheet: typeof openSheet): void {
    onDateChange(board.today);
    setOpenSheet(sheet);
  }

  const mainButtons = (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        icon="walk"
        label={t('walkIn.open')}
        disabled={!isOnline}
        onPress={() => openSheetForToday('walkIn')}
        className="shrink grow"
      />
      <Button
        icon="qrcode-scan"
        label={t('checkIn.open')}
        disabled={!isOnline}
        onPress={() => openSheetForToday('checkIn')}
        className="shrink grow"
      />
    </View>
  );
  return (
    <>
      <View className="border-b border-border bg-bar">
        <View
          className="w-full flex-row gap-2 self-center px-4 py-2"
          style={{ maxWidth: BOARD_MAX_WIDTH }}
        >
          <SearchField
            label={t('search.label')}
            value={searchText}
            onChange={setSearchText}
            className="flex-1"
          />
          {isWide && mainButtons}
        </View>
      </View>
      <ScrollContent maxWidth={BOARD_MAX_WIDTH} footer={!isWide && query === '' && mainButtons}>
        {!isOnline && (
          <Notice
            tone="neutral"
            icon="history"
            message={t('lastUpdated', {
              time: formatDateTime(new Date(fetchedAtMs).toISOString()),
            })}
          />
        )}
        {query === '' ? (
          <BoardSections board={board} onDateChange={onDateChange} />
        ) : (
          <GuestSearchResults board={board} query={query} />
        )}
      </ScrollContent>
      {openSheet === 'checkIn' && (
        <CheckInSheet resortId={board.resortId} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'walkIn' && (
        <WalkInSheet resortId={board.resortId} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
