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
};
