export const media = {
  errors: {
    media_unavailable: 'A photo or video is no longer available. Add it again.',
    image_too_large: 'The photo is too large. Choose one under 25 MB and 64 megapixels.',
    video_too_large: 'The video is over 200 MB. Trim it or export it at a lower resolution.',
    video_too_long: 'The video is over 60 seconds. Trim it and add it again.',
    image_unreadable: 'The photo couldn’t be read. Try a JPEG, PNG or WebP file.',
    video_unreadable: 'The video couldn’t be read. Try an MP4 or MOV file in H.264 or HEVC.',
    upload_incomplete: 'The upload was interrupted. Please try again.',
    media_quota_exceeded:
      'Your photo and video storage is full. Space from deleted posts is free again within two days.',
    media_store_unavailable: 'Sumbi can’t store files right now. Please try again soon.',
  },
  photo: 'Photo',
  viewer: {
    title: 'Photo viewer',
    previous: 'Previous photo',
    next: 'Next photo',
  },
  player: {
    play: 'Play',
    pause: 'Pause',
    position: 'Playback position',
  },
  picker: {
    title: {
      image: 'Add a photo',
      video: 'Add a video',
      any: 'Add photos or videos',
    },
    library: 'Choose from library',
    libraryHint: 'Up to {{max}} at once',
    takePhoto: 'Take a photo',
    recordVideo: 'Record a video',
    trimVideo: 'Trim a longer video',
    videoLimits: 'Up to 60 seconds and 200 MB',
    importing: 'Preparing {{position}} of {{total}}…',
    tooMany_one: 'There was room for only the first one.',
    tooMany_other: 'There was room for only the first {{count}}.',
    denied: {
      camera: 'Sumbi needs camera access to take photos and videos. Allow it in Settings.',
      library: 'Sumbi needs access to your photos to add them. Allow it in Settings.',
    },
    failed: {
      camera: 'The camera isn’t available. Choose from your library instead.',
      library: 'That file couldn’t be opened. Try another photo or video.',
    },
    switchCamera: 'Switch camera',
  },
  cover: {
    title: 'Choose a cover',
    useFrame: 'Use this frame',
    unavailable: 'This device can’t preview the video. You can still post it.',
  },
  field: {
    add: 'Add photo',
    replace: 'Change photo',
    remove: 'Remove photo',
    uploading: 'Uploading…',
    cancelUpload: 'Cancel upload',
  },
};
