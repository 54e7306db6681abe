import type { media as english } from '../en/media';
import type { Translation } from '../translation';

export const media: Translation<typeof english> = {
  errors: {
    media_unavailable: '写真または動画が利用できません。もう一度追加してください。',
    image_too_large: '写真が大きすぎます。25MB・6400万画素以下のものを選んでください。',
    video_too_large: '動画が200MBを超えています。短くするか解像度を下げてください。',
    video_too_long: '動画が60秒を超えています。トリミングしてから追加してください。',
    image_unreadable: '写真を読み込めません。JPEG、PNG、WebPのファイルをお試しください。',
    video_unreadable: '動画を読み込めません。H.264かHEVCのMP4・MOVファイルをお試しください。',
    upload_incomplete: 'アップロードが中断されました。もう一度お試しください。',
    media_quota_exceeded: '写真と動画の保存容量がいっぱいです。投稿を削除すると2日ほどで空きます。',
    media_store_unavailable: '現在ファイルを保存できません。しばらくしてからお試しください。',
  },
  photo: '写真',
  viewer: {
    title: '写真ビューア',
    previous: '前の写真',
    next: '次の写真',
  },
  player: {
    play: '再生',
    pause: '一時停止',
    position: '再生位置',
  },
  picker: {
    title: {
      image: '写真を追加',
      video: '動画を追加',
      any: '写真・動画を追加',
    },
    library: 'ライブラリから選ぶ',
    libraryHint: '一度に{{max}}件まで',
    takePhoto: '写真を撮る',
    recordVideo: '動画を撮る',
    trimVideo: '長い動画をトリミング',
    videoLimits: '60秒・200MBまで',
    importing: '準備中（{{position}}/{{total}}）…',
    tooMany_other: '最初の{{count}}件だけ追加しました。',
    denied: {
      camera: '撮影にはカメラへのアクセスが必要です。設定で許可してください。',
      library: '追加するには写真へのアクセスが必要です。設定で許可してください。',
    },
    failed: {
      camera: 'カメラを使用できません。ライブラリから選んでください。',
      library: 'ファイルを開けませんでした。別の写真や動画を選んでください。',
    },
    switchCamera: 'カメラを切り替える',
  },
  cover: {
    title: 'カバーを選ぶ',
    useFrame: 'このシーンにする',
    unavailable: 'この端末では動画をプレビューできません。投稿はできます。',
  },
  field: {
    add: '写真を追加',
    replace: '写真を変更',
    remove: '写真を削除',
    uploading: 'アップロード中…',
    cancelUpload: 'アップロードを中止',
  },
};
