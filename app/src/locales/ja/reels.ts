import type { reels as english } from '../en/reels';
import type { Translation } from '../translation';

export const reels: Translation<typeof english> = {
  watch: 'リールで見る',
  problems: {
    failed: '動画を読み込めませんでした。接続を確認してください。',
    stalled: '動画の読み込みに時間がかかっています。',
    unsupported: 'この端末では再生できない形式です。変換した動画はまだ準備できていません。',
    removed: 'この動画はご覧いただけなくなりました。',
  },
  postReel: 'リールを投稿',
  turnSoundOn: '音声をオンにする',
  turnSoundOff: '音声をオフにする',
  previous: '前のリール',
  next: '次のリール',
  caughtUp: 'すべてのリールを見ました。',
  underReview: '確認中',
  empty: {
    title: 'リールはまだありません',
    hint: '海の中の60秒をシェアしましょう。',
  },
};
