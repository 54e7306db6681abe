import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { TONES } from '../tones';
import { MediaImage } from './MediaImage';

const AVATAR_TONES = [TONES.accent, TONES.success, TONES.warning];
const INITIAL_SIZE_RATIO = 0.42;

interface AvatarProps {
  member: { displayName: string; avatarKey: string | null };
  size?: number;
}

/** A member's photo over their initial. It is decorative: the name is always shown beside it. */
export function Avatar({ member, size = 40 }: AvatarProps): ReactElement {
  const [initial = ''] = Array.from(member.displayName.trim().toUpperCase());
  const tone = AVATAR_TONES[(initial.codePointAt(0) ?? 0) % AVATAR_TONES.length] ?? TONES.accent;
  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center overflow-hidden rounded-full', tone.background)}
      style={{ width: size, height: size }}
    >
      <Text
        variant="strong"
        color={tone.foreground}
        allowFontScaling={false}
        style={{ fontSize: size * INITIAL_SIZE_RATIO, lineHeight: size }}
      >
        {initial}
      </Text>
      {member.avatarKey && (
        <MediaImage
          media={{ key: member.avatarKey }}
          width={size}
          fallback={null}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
