import type { reels as english } from '../en/reels';
import type { Translation } from '../translation';

export const reels: Translation<typeof english> = {
  watch: '在短视频中观看',
  problems: {
    failed: '视频加载失败，请检查网络。',
    stalled: '视频加载较慢。',
    unsupported: '此设备无法播放该格式，转换后的版本尚未就绪。',
    removed: '该视频已无法观看。',
  },
  postReel: '发布短视频',
  turnSoundOn: '打开声音',
  turnSoundOff: '关闭声音',
  previous: '上一个视频',
  next: '下一个视频',
  caughtUp: '已经看完全部短视频了。',
  underReview: '审核中',
  empty: {
    title: '还没有短视频',
    hint: '用 60 秒分享你的潜水瞬间。',
  },
};
