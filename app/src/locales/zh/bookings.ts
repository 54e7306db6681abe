import type { bookings as english } from '../en/bookings';
import type { Translation } from '../translation';

export const bookings: Translation<typeof english> = {
  errors: {
    booking_state_changed: '此预订刚被他人更改，请查看当前状态。',
    booking_expired: '开始日期已过，此申请已失效。',
    booking_ended: '此行程已结束。',
    booking_not_started: '按潜店当地时间，还未到开始日期。',
    booking_not_due: '此预订仍然有效。',
    cancel_too_late: '从开始日期起只能由潜店取消，请发消息联系潜店。',
    undo_too_late: '只能在当天撤销签到。',
    change_not_pending: '此变更申请已被处理、撤回或更新。',
    resort_full: '这些日期的剩余名额不足。',
    resort_closed: '所选日期包含潜店休息日。',
    pass_not_found: '本潜店没有使用此签到码的有效预订。',
    pass_not_confirmed: '请先确认此预订再签到。',
    pass_already_used: '该客人已签到。',
    resort_not_bookable: '该潜店暂未在 Sumbi 开放预订。',
    start_date_in_past: '按潜店当地时间，开始日期已过。',
    course_unavailable: '潜店已不再提供此课程。',
    license_unavailable: '所选证书中有已删除的证书。',
    no_checked_in_members: '请至少选择一位当天已签到的会员。',
  },
  validation: {
    end_before_start: '结束日期不能早于开始日期。',
    stay_too_long: '每次预订最长 90 天。',
    party_exceeds_divers: '同行人数多于潜水员人数。',
    invalid_time_zone: '请输入时区名称，例如 Asia/Shanghai。',
  },
};
