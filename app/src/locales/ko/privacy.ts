import type { privacy as english } from '../en/privacy';
import type { Translation } from '../translation';

export const privacy: Translation<typeof english> = {
  download: {
    title: '먼저 사본을 보관하세요',
    action: '내 데이터 다운로드',
    hint: '로그, 게시물, 사진, 동영상을 ZIP 파일 하나로 받아요',
    exportLog: '로그 내보내기',
    exportLogHint: '다른 로그 앱에서 열 수 있는 형식이에요',
    unsyncedDives_other:
      '동기화되지 않은 로그 {{count}}개는 ZIP 파일에 들어가지 않아요. 보관하려면 로그를 내보내 주세요.',
  },
  phases: {
    title: '삭제 진행 과정',
    now: {
      title: '요청 즉시',
      detail: '프로필과 게시물이 숨겨지고, 예정된 예약이 취소되며, 모든 기기에서 로그아웃돼요.',
    },
    grace: {
      title: '{{dayCount}}일 동안',
      detail: '다시 로그인하면 계정이 유지돼요. 취소된 예약은 되돌릴 수 없어요.',
    },
    purge: {
      title: '{{dayCount}}일 후',
      detail:
        '로그, 게시물, 메시지, 파일, 멤버십이 영구히 삭제돼요. 버디의 로그와 리조트 기록은 내 이름 없이 남아요.',
    },
  },
  handover: {
    title: '{{resortName}} 운영 인계',
    explanation:
      '이 리조트의 유일한 운영자예요. 새 운영자가 없으면 예약을 받을 수 없고, 예정된 예약도 모두 취소돼요.',
    choose: '새 운영자 선택',
    confirmMessage:
      '{{displayName}}(@{{handle}}) 님이 리조트를 관리하고 고객의 예약을 볼 수 있게 돼요.',
    confirm: '인계하기',
    done: '{{displayName}} 님이 운영자가 됐어요.',
  },
  deletion: {
    action: '내 계정 삭제',
    actionWithoutHandover: '인계하지 않고 삭제',
    confirmTitle: '계정을 삭제할까요?',
    confirmMessage:
      '계정은 바로 숨겨지고, 다시 로그인하지 않으면 {{dayCount}}일 후 완전히 삭제돼요.',
    confirm: '삭제',
    requested: '{{dayCount}}일 후 계정이 삭제돼요. 취소하려면 로그인해 주세요.',
  },
  errors: {
    handover_required: '리조트의 유일한 운영자예요. 먼저 인계받을 사람을 선택해 주세요.',
  },
};
