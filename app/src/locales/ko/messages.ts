import type { messages as english } from '../en/messages';
import type { Translation } from '../translation';

export const messages: Translation<typeof english> = {
  errors: {
    recipient_unavailable: '지금은 이 대화에서 메시지를 받을 사람이 없어요.',
  },
  bookingOn: '{{date}} 예약',
  hiddenMessage: '관리자가 숨긴 메시지예요',
  composer: {
    label: '메시지',
    addPhoto: '사진 추가',
    removePhoto: '사진 빼기',
  },
  list: {
    newMessage: '새 메시지',
    findDiver: '다이버 찾기',
    emptyTitle: '아직 메시지가 없어요',
    emptyHint: '버디와 다이빙을 계획하거나 리조트에 예약을 문의해 보세요.',
    chooseThread: '대화를 선택하세요',
    photo: '사진',
    ownPreview: '나: {{text}}',
  },
  menu: {
    title: '대화 옵션',
    viewBooking: '예약 보기',
    viewProfile: '프로필 보기',
    reportMessage: '메시지 신고',
  },
  thread: {
    emptyTitle: '인사를 건네 보세요',
    emptyHint: '여기서 나눈 메시지와 사진은 두 사람에게만 보여요.',
    emptyBookingHint: '예약한 손님과 리조트 직원이 이 대화를 볼 수 있어요.',
    loadEarlier: '이전 메시지 보기',
    openPhoto: '사진 열기',
    sending: '보내는 중…',
    notSent: '전송 실패',
    chooseMessage: '신고할 메시지를 선택하세요.',
    reportThisMessage: '이 메시지 신고',
  },
};
