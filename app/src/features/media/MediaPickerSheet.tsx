import type { MediaKind } from '@sumbi/core/media/mediaRef';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import type { RecoveredPick } from '../../services/media/interruptedPick';
import type { LocalMedia } from '../../services/media/localMedia';
import { RecoveredPickReceiver } from './RecoveredPickReceiver';
import { useMediaPicker, type PickerState } from './useMediaPicker';
import { usePhotoCamera } from './usePhotoCamera';
import { useRecoveredPickStore } from './usePickRecovery';

interface MediaPickerSheetProps {
  visible: boolean;
  onClose(): void;
  kinds: readonly MediaKind[];
  maxCount: number;
  /** The sheet calls `onClose` first. The receiver owns the files and must delete them. */
  onPicked(items: LocalMedia[]): void;
}

function PickerNotice({ state }: { state: PickerState }): ReactElement | null {
  const { t } = useTranslation(['media', 'common']);
  if (state.status === 'idle' || state.status === 'picking') return null;
  return (
    <View className="px-4 pb-2">
      {state.status === 'importing' && (
        <Notice
          icon="timer-sand"
          message={t('picker.importing', { position: state.position, total: state.count })}
        />
      )}
      {state.status === 'failed' && <Notice tone="danger" message={state.message} />}
      {state.status === 'denied' && (
        <Notice
          tone="warning"
          icon="lock-outline"
          message={t(`picker.denied.${state.source}`)}
          action={{
            label: t('common:actions.openSettings'),
            onPress: () => Linking.openSettings(),
          }}
        />
      )}
    </View>
  );
}

function PickerOptions(
  props: MediaPickerSheetProps & { recoveredPick: RecoveredPick | null },
): ReactElement {
  const { kinds, maxCount, recoveredPick } = props;
  const { t } = useTranslation('media');
  const { state, pickMedia } = useMediaPicker((items) => {
    props.onClose();
    props.onPicked(items);
  });
  const resumePick = useEffectEvent(({ request, assets }: RecoveredPick) =>
    pickMedia({ ...request, maxCount }, async () => assets),
  );
  useEffect(() => {
    if (recoveredPick) void resumePick(recoveredPick);
  }, [recoveredPick]);
  const { viewfinder, takePhoto } = usePhotoCamera();
  if (viewfinder) return viewfinder;
  const allowsVideo = kinds.includes('video');
  const allowsTrimming = Platform.OS === 'ios';
  const singleVideo = { kinds: ['video'], maxCount: 1, allowsTrimming } as const;
  const rowProps = {
    trailing: null,
    disabled: state.status === 'picking' || state.status === 'importing',
  };
  return (
    <>
      <PickerNotice state={state} />
      <ListRow
        {...rowProps}
        icon="image-multiple-outline"
        title={t('picker.library')}
        subtitle={maxCount > 1 ? t('picker.libraryHint', { max: maxCount }) : undefined}
        onPress={() => pickMedia({ source: 'library', kinds, maxCount })}
      />
      {kinds.includes('image') && (
        <ListRow
          {...rowProps}
          icon="camera-outline"
          title={t('picker.takePhoto')}
          onPress={() => pickMedia({ source: 'camera', kinds: ['image'], maxCount: 1 }, takePhoto)}
        />
      )}
      {allowsVideo && (
        <ListRow
          {...rowProps}
          icon="video-outline"
          title={t('picker.recordVideo')}
          subtitle={t('picker.videoLimits')}
          onPress={() => pickMedia({ ...singleVideo, source: 'camera' })}
        />
      )}
      {allowsVideo && allowsTrimming && (
        <ListRow
          {...rowProps}
          icon="content-cut"
          title={t('picker.trimVideo')}
          onPress={() => pickMedia({ ...singleVideo, source: 'library' })}
        />
      )}
    </>
  );
}

export function MediaPickerSheet(props: MediaPickerSheetProps): ReactElement {
  const { t } = useTranslation('media');
  const [firstKind = 'image', otherKind] = props.kinds;
  const offeredPick = useRecoveredPickStore((state) => state.pick);
  const [recoveredPick, setRecoveredPick] = useState<RecoveredPick | null>(null);

  function closeSheet(): void {
    setRecoveredPick(null);
    props.onClose();
  }

  return (
    <>
      {offeredPick && <RecoveredPickReceiver pick={offeredPick} onReceive={setRecoveredPick} />}
      <Sheet
        visible={props.visible || recoveredPick !== null}
        title={t(`picker.title.${otherKind ? 'any' : firstKind}`)}
        contentLayout="flush"
        onClose={closeSheet}
      >
        <PickerOptions {...props} recoveredPick={recoveredPick} onClose={closeSheet} />
      </Sheet>
    </>
  );
}
