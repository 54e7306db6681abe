import type { Locale } from '@sumbi/core/contract/fields';
import type { NotificationKind } from '@sumbi/core/notifications/kinds';

export type BookingNotificationKind = Extract<NotificationKind, `booking_${string}`>;

interface BookingTexts {
  subjects: Record<BookingNotificationKind, string>;
  labels: Record<'guest' | 'dates' | 'divers' | 'course' | 'code' | 'reason' | 'note', string>;
  openBooking: string;
  eventTitle(resortName: string): string;
}

/** The wording of booking mail and calendar files. */
export const BOOKING_TEXTS: Record<Locale, BookingTexts> = {
  en: {
    subjects: {
      booking_requested: 'New booking request',
      booking_confirmed: 'Your booking is confirmed',
      booking_declined: 'Your booking request was declined',
      booking_cancelled: 'Booking cancelled',
      booking_checked_in: 'You’re checked in',
      booking_check_in_undone: 'Your check-in was undone',
      booking_completed: 'Your booking is complete',
      booking_change_requested: 'A guest asks to change a booking',
      booking_change_withdrawn: 'A guest withdrew a change request',
      booking_change_accepted: 'Your change was accepted',
      booking_change_declined: 'Your change was declined',
    },
    labels: {
      guest: 'Guest',
      dates: 'Dates',
      divers: 'Divers',
      course: 'Course',
      code: 'Check-in code',
      reason: 'Reason',
      note: 'Note',
    },
    openBooking: 'Open the booking in Sumbi:',
    eventTitle: (resortName) => `Diving with ${resortName}`,
  },
  ko: {
    subjects: {
      booking_requested: '새 예약 요청이 왔어요',
      booking_confirmed: '예약이 확정됐어요',
      booking_declined: '예약 요청이 거절됐어요',
      booking_cancelled: '예약이 취소됐어요',
      booking_checked_in: '체크인이 완료됐어요',
      booking_check_in_undone: '체크인이 취소됐어요',
      booking_completed: '예약 일정이 끝났어요',
      booking_change_requested: '손님이 예약 변경을 요청했어요',
      booking_change_withdrawn: '손님이 변경 요청을 철회했어요',
      booking_change_accepted: '변경 요청이 수락됐어요',
      booking_change_declined: '변경 요청이 거절됐어요',
    },
    labels: {
      guest: '예약자',
      dates: '일정',
      divers: '인원',
      course: '교육 과정',
      code: '체크인 코드',
      reason: '사유',
      note: '메모',
    },
    openBooking: '숨비에서 예약을 확인하세요:',
    eventTitle: (resortName) => `${resortName} 다이빙`,
  },
  ja: {
    subjects: {
      booking_requested: '新しい予約リクエストがあります',
      booking_confirmed: '予約が確定しました',
      booking_declined: '予約リクエストは承認されませんでした',
      booking_cancelled: '予約がキャンセルされました',
      booking_checked_in: 'チェックインが完了しました',
      booking_check_in_undone: 'チェックインが取り消されました',
      booking_completed: '予約の日程が終了しました',
      booking_change_requested: 'ゲストから予約変更のリクエストがあります',
      booking_change_withdrawn: 'ゲストが変更リクエストを取り下げました',
      booking_change_accepted: '予約の変更が承認されました',
      booking_change_declined: '予約の変更は承認されませんでした',
    },
    labels: {
      guest: 'ゲスト',
      dates: '日程',
      divers: '人数',
      course: 'コース',
      code: 'チェックインコード',
      reason: '理由',
      note: 'メモ',
    },
    openBooking: 'Sumbiで予約を確認できます:',
    eventTitle: (resortName) => `${resortName}でダイビング`,
  },
  zh: {
    subjects: {
      booking_requested: '收到新的预订申请',
      booking_confirmed: '你的预订已确认',
      booking_declined: '你的预订申请未获接受',
      booking_cancelled: '预订已取消',
      booking_checked_in: '你已完成签到',
      booking_check_in_undone: '你的签到已撤销',
      booking_completed: '你的行程已结束',
      booking_change_requested: '客人申请变更预订',
      booking_change_withdrawn: '客人撤回了变更申请',
      booking_change_accepted: '你的变更申请已通过',
      booking_change_declined: '你的变更申请未获接受',
    },
    labels: {
      guest: '客人',
      dates: '日期',
      divers: '人数',
      course: '课程',
      code: '签到码',
      reason: '原因',
      note: '备注',
    },
    openBooking: '在 Sumbi 中查看预订：',
    eventTitle: (resortName) => `${resortName} 潜水`,
  },
};
