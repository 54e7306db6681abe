import type { training as english } from '../en/training';
import type { Translation } from '../translation';

export const training: Translation<typeof english> = {
  errors: {
    own_license: '내 자격증은 직접 확인 처리할 수 없어요.',
    license_changed: '손님이 방금 자격증을 수정했어요. 다시 확인해 주세요.',
    too_many_licenses: '자격증은 100개까지 보관할 수 있어요.',
  },
  licenses: {
    title: '자격증',
    viewTitle: '자격증',
    add: '자격증 추가',
    edit: '자격증 수정',
    emptyTitle: '등록한 자격증이 없어요',
    emptyHint: '자격증을 보관해 두면 신호가 없어도 리조트에서 바로 보여 줄 수 있어요.',
    agency: '교육 단체',
    level: '등급',
    levelExample: '예: 어드밴스드 오픈워터',
    number: '자격증 번호',
    issuedOn: '발급일',
    holder: '다이버',
    photo: '카드 사진',
    privacy: '예약에서 공유하기 전까지는 나만 볼 수 있어요.',
    checked: '확인됨',
    checkedBy: '{{date}} {{resort}}에서 확인했어요. 교육 단체의 인증은 아니에요.',
    notChecked: '다이버가 직접 입력했고, 아직 확인한 리조트는 없어요.',
    verify: '확인 완료로 표시',
    editClearsCheck: '내용을 바꿔 저장하면 리조트의 확인 표시가 사라져요.',
    deleteTitle: '자격증을 삭제할까요?',
    deleteMessage: '사진도 함께 삭제되고 리조트에서도 볼 수 없게 돼요.',
  },
  courses: {
    title: '교육 과정',
    progress: '교육 진행 상태',
    emptyTitle: '수강 중인 과정이 없어요',
    emptyHint: '리조트에서 교육을 예약하고 확정되면 여기에 표시돼요.',
    findResort: '리조트 찾기',
  },
  students: {
    title: '교육생',
    emptyTitle: '아직 교육생이 없어요',
    emptyHint: '교육 예약을 확정하면 교육생으로 등록돼요.',
  },
  states: {
    enrolled: '등록',
    in_progress: '교육 중',
    passed: '수료',
  },
};
