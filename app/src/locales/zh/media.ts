import type { media as english } from '../en/media';
import type { Translation } from '../translation';

export const media: Translation<typeof english> = {
  errors: {
    media_unavailable: '照片或视频已失效，请重新添加。',
    image_too_large: '照片太大，请选择 25 MB、6400 万像素以内的照片。',
    video_too_large: '视频超过 200 MB，请剪短或降低分辨率。',
    video_too_long: '视频超过 60 秒，请剪辑后重新添加。',
    image_unreadable: '无法读取照片，请使用 JPEG、PNG 或 WebP 文件。',
    video_unreadable: '无法读取视频，请使用 H.264 或 HEVC 编码的 MP4、MOV 文件。',
    upload_incomplete: '上传中断，请重试。',
    media_quota_exceeded: '照片和视频的存储空间已满。删除动态后，空间会在两天左右释放。',
    media_store_unavailable: '暂时无法保存文件，请稍后重试。',
  },
  photo: '照片',
  viewer: {
    title: '照片查看器',
    previous: '上一张',
    next: '下一张',
  },
  player: {
    play: '播放',
    pause: '暂停',
    position: '播放进度',
  },
  picker: {
    title: {
      image: '添加照片',
      video: '添加视频',
      any: '添加照片或视频',
    },
    library: '从相册选择',
    libraryHint: '一次最多 {{max}} 个',
    takePhoto: '拍照',
    recordVideo: '拍摄视频',
    trimVideo: '剪辑较长的视频',
    videoLimits: '最长 60 秒，最大 200 MB',
    importing: '正在准备（{{position}}/{{total}}）…',
    tooMany_other: '只添加了前 {{count}} 个。',
    denied: {
      camera: '拍摄需要相机权限，请在设置中开启。',
      library: '添加照片需要相册权限，请在设置中开启。',
    },
    failed: {
      camera: '相机不可用，请从相册选择。',
      library: '无法打开该文件，请换一张照片或一段视频。',
    },
    switchCamera: '切换摄像头',
  },
  cover: {
    title: '选择封面',
    useFrame: '使用此画面',
    unavailable: '此设备无法预览该视频，但仍可发布。',
  },
  field: {
    add: '添加照片',
    replace: '更换照片',
    remove: '移除照片',
    uploading: '正在上传…',
    cancelUpload: '取消上传',
  },
};
