import type { MemberValues } from '../server/apiCaller';

export const SAMPLE_PASSWORD = 'sumbi-dev-password';

export const SAMPLE_MEMBERS = {
  diver: {
    displayName: 'Mina Park',
    locale: 'en',
    certLevel: 'rescue',
    bio: 'Weekends in Jeju, winters in the Philippines. Soft coral and nudibranchs.',
  },
  operator: {
    displayName: 'Joon Ko',
    locale: 'en',
    certLevel: 'instructor',
    bio: 'Runs the morning boat out of Seogwipo.',
  },
  moderator: {
    displayName: 'Alex Rivera',
    locale: 'en',
    certLevel: 'divemaster',
    isModerator: true,
    bio: 'Wrecks, kelp and long safety stops.',
  },
  haneul: {
    displayName: '김하늘',
    locale: 'ko',
    certLevel: 'advanced',
    bio: '문섬 연산호에 반해 다이빙을 시작했어요.',
  },
  doyun: {
    displayName: '이도윤',
    locale: 'ko',
    certLevel: 'divemaster',
    bio: '동해 드라이슈트 다이버. 광각 사진을 찍습니다.',
  },
  seoyeon: {
    displayName: '최서연',
    locale: 'ko',
    certLevel: 'open_water',
    bio: '로그 12회, 중성부력 연습 중!',
  },
  umi: {
    displayName: '佐藤うみ',
    locale: 'ja',
    certLevel: 'instructor',
    bio: '慶良間でガイドをしています。ウミガメが好き。',
  },
  kenta: {
    displayName: '高橋健太',
    locale: 'ja',
    certLevel: 'advanced',
    bio: '週末は伊豆でマクロ撮影。',
  },
  xiaoyu: { displayName: '林小雨', locale: 'zh', certLevel: 'advanced', bio: '追鲸鲨和蝠鲼的人。' },
  haoran: {
    displayName: '王浩然',
    locale: 'zh',
    certLevel: 'rescue',
    bio: '沉船爱好者，每年一次船宿。',
  },
  marco: {
    displayName: 'Marco Santos',
    locale: 'en',
    certLevel: 'instructor',
    bio: 'Teaching in Moalboal, a short swim from the sardines.',
  },
  freya: {
    displayName: 'Freya Lund',
    locale: 'en',
    certLevel: 'advanced',
    bio: 'Marine biology student. Will stop for any octopus.',
  },
} satisfies Record<string, MemberValues>;

export type SampleHandle = keyof typeof SAMPLE_MEMBERS;

export function describeTestLogins(): string {
  return `Test logins (password: ${SAMPLE_PASSWORD})
  diver@sumbi.test      a diver with a full log
  operator@sumbi.test   a resort's front desk
  moderator@sumbi.test  the moderation queue`;
}
