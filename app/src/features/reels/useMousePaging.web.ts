import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';

const WHEEL_STEP_PX = 30;
// A trackpad sends wheel events for a second after a flick. Only a pause starts a new gesture.
const WHEEL_PAUSE_MS = 120;
const MAX_CLICK_MOVEMENT_PX = 10;

/** Turns one wheel gesture into one step, and keeps the end of a mouse drag from clicking. */
export function useMousePaging(
  pagerRef: RefObject<View | null>,
  onStep: (direction: number) => void,
): void {
  const stepPager = useEffectEvent(onStep);
  useEffect(() => {
    const pager = pagerRef.current as unknown as HTMLElement;
    let wheelDistancePx = 0;
    let lastWheelMs = 0;
    let pointerDownY = 0;

    function handleWheel({ deltaY, timeStamp, ctrlKey }: WheelEvent): void {
      if (ctrlKey) return;
      const isReversed = deltaY * wheelDistancePx < 0;
      if (isReversed || timeStamp - lastWheelMs > WHEEL_PAUSE_MS) wheelDistancePx = 0;
      lastWheelMs = timeStamp;
      if (Math.abs(wheelDistancePx) >= WHEEL_STEP_PX) return;
      wheelDistancePx += deltaY;
      if (Math.abs(wheelDistancePx) >= WHEEL_STEP_PX) stepPager(Math.sign(wheelDistancePx));
    }

    function handleClick(event: MouseEvent): void {
      const isFromPointer = event.detail > 0;
      const hasMoved = Math.abs(event.clientY - pointerDownY) > MAX_CLICK_MOVEMENT_PX;
      if (isFromPointer && hasMoved) event.stopPropagation();
    }

    const controller = new AbortController();
    const options = { capture: true, passive: true, signal: controller.signal };
    pager.addEventListener('wheel', handleWheel, options);
    pager.addEventListener('pointerdown', (event) => (pointerDownY = event.clientY), options);
    pager.addEventListener('click', handleClick, options);
    return () => controller.abort();
  }, [pagerRef]);
}
