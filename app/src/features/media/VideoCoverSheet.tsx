import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { SeekBar } from '../../components/media/SeekBar';
import {
  VideoSurface,
  type VideoHandle,
  type VideoStatus,
} from '../../components/media/VideoSurface';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { formatPlaybackTime } from '../../lib/playbackTime';
import { replacePoster } from '../../services/media/importAsset';
import { useLocalMediaUri, type LocalMedia } from '../../services/media/localMedia';

const PREVIEW_HEIGHT_RATIO = 0.45;
// A looping player wraps to the start when it seeks to the very end.
const END_MARGIN_SEC = 0.1;

interface VideoCoverSheetProps {
  /** The sheet is closed while this is null. */
  media: LocalMedia | null;
  onChange(media: LocalMedia): void;
  onClose(): void;
}

function CoverChooser(props: VideoCoverSheetProps & { media: LocalMedia }): ReactElement {
  const { media, onChange, onClose } = props;
  const { durationSec } = media;
  const { t } = useTranslation('media');
  const height = useWindowDimensions().height * PREVIEW_HEIGHT_RATIO;
  const uri = useLocalMediaUri(media);
  const videoRef = useRef<VideoHandle>(null);
  const [status, setStatus] = useState<VideoStatus>('loading');
  const [isPlaying, setIsPlaying] = useState(false);
  const [hasFirstFrame, setHasFirstFrame] = useState(false);
  const [timeSec, setTimeSec] = useState(media.poster?.timeSec ?? 0);
  const saveCover = useMutation({
    mutationFn: () => replacePoster(media, timeSec),
    onSuccess(video) {
      onChange(video);
      onClose();
    },
  });

  if (!durationSec || status === 'error' || status === 'undecodable') {
    return <Notice icon="video-off-outline" message={t('cover.unavailable')} />;
  }

  const seekTo = (targetSec: number): void => {
    const frameSec = Math.max(0, Math.min(targetSec, durationSec - END_MARGIN_SEC));
    setIsPlaying(false);
    setTimeSec(frameSec);
    videoRef.current?.seekTo(frameSec);
  };
  const showCurrentCover = (): void => {
    if (!hasFirstFrame) videoRef.current?.seekTo(timeSec);
    setHasFirstFrame(true);
  };

  return (
    <>
      <View className="overflow-hidden rounded-card bg-media" style={{ height }}>
        {uri && (
          <VideoSurface
            ref={videoRef}
            source={uri}
            contentFit="contain"
            isPlaying={isPlaying}
            isMuted={false}
            onFirstFrame={showCurrentCover}
            onStatusChange={setStatus}
            onTimeUpdate={setTimeSec}
          />
        )}
      </View>
      <View className="flex-row items-center gap-3">
        <IconButton
          variant="outlined"
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'player.pause' : 'player.play')}
          onPress={() => setIsPlaying(!isPlaying)}
        />
        <View className="flex-1">
          <SeekBar
            hasThumb
            color="accent"
            timeSec={timeSec}
            durationSec={durationSec}
            onSeek={seekTo}
          />
        </View>
        <Text variant="label" color="muted" style={{ fontVariant: ['tabular-nums'] }}>
          {formatPlaybackTime(timeSec)}
        </Text>
      </View>
      <Button
        label={t('cover.useFrame')}
        loading={saveCover.isPending}
        onPress={saveCover.mutate}
      />
    </>
  );
}

/** Previews a picked video and lets the member choose the frame that becomes its poster. */
export function VideoCoverSheet({ media, ...props }: VideoCoverSheetProps): ReactElement {
  const { t } = useTranslation('media');
  return (
    <Sheet visible={media !== null} title={t('cover.title')} onClose={props.onClose}>
      {media && <CoverChooser {...props} key={media.id} media={media} />}
    </Sheet>
  );
}
