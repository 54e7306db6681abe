import type { media as english } from '../en/media';
import type { Translation } from '../translation';

export const media: Translation<typeof english> = {
  errors: {
    media_unavailable: '사진이나 동영상을 사용할 수 없어요. 다시 추가해 주세요.',
    image_too_large: '사진이 너무 커요. 25MB, 6,400만 화소 이하로 선택해 주세요.',
    video_too_large: '영상이 200MB를 넘어요. 자르거나 해상도를 낮춰 주세요.',
    video_too_long: '영상이 60초를 넘어요. 잘라서 다시 추가해 주세요.',
    image_unreadable: '사진을 읽을 수 없어요. JPEG, PNG, WebP 파일을 사용해 주세요.',
    video_unreadable: '영상을 읽을 수 없어요. H.264나 HEVC로 된 MP4, MOV 파일을 사용해 주세요.',
    upload_incomplete: '업로드가 중간에 끊겼어요. 다시 시도해 주세요.',
    media_quota_exceeded:
      '사진·영상 저장 공간이 가득 찼어요. 게시물을 삭제하면 이틀 안에 공간이 생겨요.',
    media_store_unavailable: '지금은 파일을 저장할 수 없어요. 잠시 후 다시 시도해 주세요.',
  },
  photo: '사진',
  viewer: {
    title: '사진 보기',
    previous: '이전 사진',
    next: '다음 사진',
  },
  player: {
    play: '재생',
    pause: '일시정지',
    position: '재생 위치',
  },
  picker: {
    title: {
      image: '사진 추가',
      video: '영상 추가',
      any: '사진·영상 추가',
    },
    library: '앨범에서 선택',
    libraryHint: '한 번에 최대 {{max}}개',
    takePhoto: '사진 촬영',
    recordVideo: '영상 촬영',
    trimVideo: '긴 영상 잘라서 추가',
    videoLimits: '최대 60초, 200MB',
    importing: '준비 중 ({{position}}/{{total}})…',
    tooMany_other: '처음 {{count}}개만 추가했어요.',
    denied: {
      camera: '사진과 영상을 찍으려면 카메라 권한이 필요해요. 설정에서 허용해 주세요.',
      library: '사진을 추가하려면 앨범 권한이 필요해요. 설정에서 허용해 주세요.',
    },
    failed: {
      camera: '카메라를 사용할 수 없어요. 앨범에서 선택해 주세요.',
      library: '파일을 열 수 없어요. 다른 사진이나 영상을 선택해 주세요.',
    },
    switchCamera: '카메라 전환',
  },
  cover: {
    title: '커버 선택',
    useFrame: '이 장면을 커버로',
    unavailable: '이 기기에서는 영상을 미리 볼 수 없어요. 그대로 올릴 수는 있어요.',
  },
  field: {
    add: '사진 추가',
    replace: '사진 변경',
    remove: '사진 삭제',
    uploading: '올리는 중…',
    cancelUpload: '업로드 취소',
  },
};
