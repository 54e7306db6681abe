import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../components/Icon';

/** The heart that answers a double tap. It plays once, when it mounts. */
export function LikeBurst(): ReactElement {
  const scale = useSharedValue(0);
  useEffect(() => {
    scale.set(
      withSequence(
        withSpring(1, { duration: 300, dampingRatio: 0.5 }),
        withDelay(200, withTiming(0, { duration: 160 })),
      ),
    );
  }, [scale]);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      <Animated.View style={style}>
        <Icon name="heart" size={96} color="onMedia" />
      </Animated.View>
    </View>
  );
}
