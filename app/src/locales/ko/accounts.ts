import type { accounts as english } from '../en/accounts';
import type { Translation } from '../translation';

export const accounts: Translation<typeof english> = {
  errors: {
    handle_taken: '이미 사용 중인 아이디예요.',
    invalid_credentials: '이메일 또는 비밀번호가 맞지 않아요.',
    wrong_password: '비밀번호가 맞지 않아요.',
    email_taken: '이미 사용 중인 주소예요. 내 주소라면 비밀번호나 이메일 링크로 로그인해 주세요.',
    address_unconfirmed: '아직 인증되지 않은 주소예요.',
    address_mismatch: '지금 로그인한 계정과 다른 계정의 메일이에요.',
    mail_link_rejected: '만료됐거나 이미 사용한 링크예요.',
    mail_code_rejected: '코드가 틀렸거나 만료됐어요. 다시 확인하거나 메일을 새로 받아 주세요.',
  },
  validation: {
    invalid_handle: '영문 소문자, 숫자, _로 3~20자를 입력하세요.',
    invalid_email: 'mina@example.com 형식으로 입력해 주세요.',
    invalid_mail_code: '메일에 적힌 숫자를 입력해 주세요.',
  },
  offline: '오프라인이에요. 이 단계는 인터넷 연결이 필요해요.',
  fields: {
    email: '이메일',
    newEmail: '새 이메일',
    password: '비밀번호',
    currentPassword: '현재 비밀번호',
    newPassword: '새 비밀번호',
    passwordHint: '{{min}}자 이상 입력해 주세요.',
    showPassword: '비밀번호 표시',
    hidePassword: '비밀번호 숨기기',
    code: '{{length}}자리 코드',
  },
  signIn: {
    title: '어서 오세요',
    subtitle: '로그인하거나 가입하고 함께해요.',
    action: '로그인',
    or: '또는',
    magicLink: '이메일로 링크 받기',
    forgotPassword: '비밀번호를 잊었나요?',
    expired: '로그아웃됐어요. 이 기기의 로그는 안전하고, 다시 로그인하면 동기화돼요.',
    deletionCancelled: '돌아와 주셔서 반가워요. 계정 삭제 요청을 취소했어요.',
  },
  signUp: {
    title: '함께 입수해요',
    subtitle: '신호가 없는 바다에서도 기록해요.',
    action: '가입하기',
  },
  signOut: {
    title: '로그아웃할까요?',
    action: '로그아웃',
    message: '로그는 계정에 그대로 남고, 이 기기에서만 지워져요.',
    unsyncedDives_other:
      '아직 동기화되지 않은 로그가 {{count}}개 있어요. 다른 사람에게 보이지 않게 이 기기에 보관했다가, 여기서 다시 로그인하면 동기화해요.',
    noAddress:
      '계정에 이메일 주소가 없어서 다시 로그인할 수 없어요. 먼저 설정에서 주소를 추가해 주세요.',
  },
  mail: {
    title: '메일함을 확인해 주세요',
    sent: '{{email}} 주소로 링크와 코드를 보냈어요. 링크를 열거나 여기에 코드를 입력해 주세요.',
    continue: '계속',
    resend: '메일 다시 보내기',
    resent: '다시 보냈어요. 가장 최근 메일을 사용해 주세요.',
  },
  link: {
    title: '거의 다 됐어요',
    failed: '링크를 열지 못했어요',
    requestAnother: '새 링크 받기',
    switchAccount: '계정 전환',
  },
  handoff: {
    title: '앱에서 계속해요',
    subtitle: '숨비 앱에서 요청한 링크예요.',
    openApp: '숨비 앱 열기',
    stay: '이 브라우저에서 계속',
  },
  claim: {
    title: '내 계정이 맞나요?',
    explanation:
      '이 주소로 만든 계정이 있지만 아직 인증되지 않았어요. 내 계정이라면 비밀번호를 입력해 주세요.',
    confirm: '인증하고 로그인',
    takeHint: '내 계정이 아니거나 비밀번호를 모르나요? 이 주소로 새 계정을 만들 수 있어요.',
    take: '새 계정으로 시작',
    takeTitle: '새 계정으로 시작할까요?',
    takeMessage:
      '새 계정은 빈 상태로 시작해요. 기존 계정의 로그와 게시물은 그대로 남지만, 이 주소는 더 이상 쓸 수 없어요.',
  },
  reset: {
    title: '새 비밀번호 설정',
    sent: '{{email}} 주소로 가입한 계정이 있다면 링크와 코드를 보냈어요. 링크를 열거나 여기에 코드를 입력해 주세요.',
  },
  setup: {
    title: '프로필을 만들어요',
    subtitle: '버디가 나를 찾을 때 보는 정보예요.',
    displayName: '이름',
    handle: '아이디',
    certLevel: '자격 등급',
    action: '시작하기',
    confirmationSent: '{{email}} 주소로 인증 메일을 보냈어요. 나중에 열어도 괜찮아요.',
  },
  password: {
    title: '비밀번호',
    change: '비밀번호 변경',
    set: '비밀번호 설정',
    changeHint: '다른 기기에서는 로그아웃돼요.',
    setHint:
      '지금은 이메일 링크로 로그인하고 있어요. 비밀번호를 추가하려면 먼저 코드를 받아 주세요.',
    sendCode: '이메일로 코드 받기',
    save: '비밀번호 저장',
    saved: '비밀번호를 저장했어요.',
  },
  email: {
    title: '이메일 주소',
    confirmed: '인증됨',
    unconfirmed: '인증 전',
    unconfirmedHint: '비밀번호를 잊어도 계정을 찾을 수 있도록 이메일을 인증해 주세요.',
    confirm: '인증하기',
    send: '인증 메일 보내기',
    enterCode: '이미 코드를 받았어요',
    confirmedToast: '이메일 주소를 인증했어요.',
    missingTitle: '이메일 주소를 추가해 주세요',
    missing:
      '가입할 때 쓴 주소를 실제 주인이 가져갔어요. 데이터는 안전하지만, 다시 로그인하려면 다른 주소가 필요해요.',
    add: '주소 추가',
    later: '나중에',
    change: '주소 변경',
    needsPassword: '주소를 바꾸려면 먼저 비밀번호를 설정해 주세요.',
  },
};
