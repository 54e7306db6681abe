import type { bookings as english } from '../en/bookings';
import type { Translation } from '../translation';

export const bookings: Translation<typeof english> = {
  errors: {
    booking_state_changed: 'この予約はほかの人が変更しました。現在の状態を確認してください。',
    booking_expired: '開始日を過ぎたため、リクエストは期限切れです。',
    booking_ended: 'この日程はすでに終了しています。',
    booking_not_started: 'リゾートの現地時間ではまだ開始日前です。',
    booking_not_due: 'この予約はまだ有効です。',
    cancel_too_late: '開始日以降はリゾートのみキャンセルできます。メッセージでご連絡ください。',
    undo_too_late: 'チェックインの取り消しは当日のみ可能です。',
    change_not_pending: 'この変更リクエストは回答済み、取り下げ済み、または更新済みです。',
    resort_full: 'その日程は空きが足りません。',
    resort_closed: '日程にリゾートの休業日が含まれています。',
    pass_not_found: 'このリゾートにそのコードの有効な予約はありません。',
    pass_not_confirmed: '予約を確定してからチェックインしてください。',
    pass_already_used: 'このゲストはチェックイン済みです。',
    resort_not_bookable: 'このリゾートはまだSumbiで予約を受け付けていません。',
    start_date_in_past: 'リゾートの現地時間では開始日を過ぎています。',
    course_unavailable: 'このコースは現在開催されていません。',
    license_unavailable: '選択したライセンスの一部が削除されています。',
    no_checked_in_members: 'その日にチェックインしたメンバーを1人以上選んでください。',
  },
  validation: {
    end_before_start: '終了日は開始日以降にしてください。',
    stay_too_long: '予約できるのは最長90日間です。',
    party_exceeds_divers: '参加者の数がダイバーの人数を超えています。',
    invalid_time_zone: 'Asia/Tokyo などのタイムゾーン名を入力してください。',
  },
};
