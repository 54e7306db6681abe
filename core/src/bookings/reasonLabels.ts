import type { Locale } from '../contract/fields';
import type { BookingReason } from './booking';

/** Shared by the app's texts and the server's mail. */
export const BOOKING_REASON_LABELS: Record<Locale, Record<BookingReason, string>> = {
  en: {
    full: 'Fully booked',
    closed: 'Resort closed',
    weather: 'Weather or sea conditions',
    requirements: 'More training or experience needed',
    other: 'Other',
    by_guest: 'Cancelled by the guest',
    no_show: 'No-show',
    expired: 'Not answered by the start date',
  },
  ko: {
    full: '예약 마감',
    closed: '리조트 휴무',
    weather: '기상·해상 상황',
    requirements: '자격 또는 경험 부족',
    other: '기타',
    by_guest: '손님이 취소',
    no_show: '노쇼',
    expired: '시작일까지 응답 없음',
  },
  ja: {
    full: '満員',
    closed: 'リゾート休業',
    weather: '天候・海況',
    requirements: 'ランクまたは経験の不足',
    other: 'その他',
    by_guest: 'ゲストによるキャンセル',
    no_show: '無断キャンセル',
    expired: '開始日までに回答なし',
  },
  zh: {
    full: '名额已满',
    closed: '潜店休息',
    weather: '天气或海况',
    requirements: '证书等级或经验不足',
    other: '其他',
    by_guest: '客人取消',
    no_show: '未到店',
    expired: '截至开始日期未答复',
  },
};
