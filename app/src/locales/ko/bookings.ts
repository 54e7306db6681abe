import type { bookings as english } from '../en/bookings';
import type { Translation } from '../translation';

export const bookings: Translation<typeof english> = {
  errors: {
    booking_state_changed: '방금 다른 사람이 이 예약을 변경했어요. 현재 상태를 확인해 주세요.',
    booking_expired: '시작일이 지나 요청이 만료됐어요.',
    booking_ended: '이미 끝난 일정이에요.',
    booking_not_started: '리조트 현지 시간으로 아직 시작일이 아니에요.',
    booking_not_due: '아직 진행 중인 예약이에요.',
    cancel_too_late: '시작일부터는 리조트만 취소할 수 있어요. 메시지로 문의해 주세요.',
    undo_too_late: '체크인은 당일에만 되돌릴 수 있어요.',
    change_not_pending: '이 변경 요청은 이미 처리됐거나 철회 또는 수정됐어요.',
    resort_full: '해당 날짜에 남은 자리가 부족해요.',
    resort_closed: '일정에 리조트 휴무일이 있어요.',
    pass_not_found: '이 리조트에는 해당 코드의 유효한 예약이 없어요.',
    pass_not_confirmed: '예약을 확정한 뒤에 체크인해 주세요.',
    pass_already_used: '이미 체크인한 손님이에요.',
    resort_not_bookable: '이 리조트는 아직 Sumbi에서 예약을 받지 않아요.',
    start_date_in_past: '리조트 현지 시간으로 이미 지난 날짜예요.',
    course_unavailable: '더 이상 운영하지 않는 교육 과정이에요.',
    license_unavailable: '선택한 자격증 중 삭제된 것이 있어요.',
    no_checked_in_members: '그날 체크인한 회원을 한 명 이상 선택해 주세요.',
  },
  validation: {
    end_before_start: '종료일은 시작일보다 빠를 수 없어요.',
    stay_too_long: '최대 90일까지 예약할 수 있어요.',
    party_exceeds_divers: '다이버 수보다 일행이 많아요.',
    invalid_time_zone: 'Asia/Seoul 같은 시간대 이름을 입력해 주세요.',
  },
};
