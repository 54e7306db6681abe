import type { resorts as english } from '../en/resorts';
import type { Translation } from '../translation';

export const resorts: Translation<typeof english> = {
  errors: {
    last_operator: '리조트에는 직원이 한 명 이상 있어야 해요. 먼저 다른 직원을 추가해 주세요.',
    resort_already_operated: '이미 운영자가 있는 리조트예요. 운영자에게 직원 추가를 요청해 주세요.',
    application_pending: '이 리조트에는 이미 신청했어요.',
    application_decided: '다른 관리자가 이미 처리한 신청이에요.',
    too_many_courses: '교육 과정은 50개까지 등록할 수 있어요.',
    too_many_staff: '직원은 50명까지 추가할 수 있어요.',
  },
  validation: {
    invalid_website: 'https://로 시작하는 주소를 입력해 주세요.',
  },
  apply: {
    listingTitle: '내 리조트 등록',
  },
};
