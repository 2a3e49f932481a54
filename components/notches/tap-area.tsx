import { useMemo, type ReactElement } from 'react'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

interface TapAreaProps {
  /** Where the tap landed, within the child. */
  onTap: (x: number, y: number) => void
  children: ReactElement
}

/** Takes taps on a view, and leaves a swipe to the page's scrolling. */
export function TapArea({ onTap, children }: TapAreaProps): ReactElement {
  const tap = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .maxDistance(12)
        .onEnd(({ x, y }) => onTap(x, y)),
    [onTap]
  )
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      {children}
    </GestureDetector>
  )
}
