import { Platform, type ViewProps } from 'react-native'

const WEB = Platform.OS === 'web'

/** Runs a key's handler in the browser, instead of what the key would have done there. */
export function keyHandlers(handlers: Record<string, (() => void) | undefined>): object {
  if (!WEB) return {}
  return {
    onKeyDown: (event: KeyboardEvent): void => {
      const handler = handlers[event.key]
      if (!handler) return
      event.preventDefault()
      handler()
    },
  }
}

/** A button that stays down: browsers call it pressed, and phones call it selected. */
export function pressedState(pressed: boolean): object {
  return { [WEB ? 'aria-pressed' : 'aria-selected']: pressed }
}

interface Adjustable {
  label: string
  value: number
  valueText: string
  min: number
  max: number
  disabled?: boolean
  /** Moves the value by this many steps. */
  onStep: (steps: number) => void
}

/** Makes a view a slider for screen readers and keyboards. No key jumps to the maximum. */
export function adjustable({
  label,
  value,
  valueText,
  min,
  max,
  disabled = false,
  onStep,
}: Adjustable): ViewProps {
  const step = (steps: number) => (): void => {
    if (!disabled) onStep(steps)
  }
  const spoken = { 'aria-label': label, 'aria-valuetext': valueText, 'aria-disabled': disabled }
  if (!WEB) {
    return {
      ...spoken,
      accessible: true,
      accessibilityRole: 'adjustable',
      accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
      onAccessibilityAction: (event) =>
        step(event.nativeEvent.actionName === 'increment' ? 1 : -1)(),
    }
  }
  return {
    ...spoken,
    role: 'slider',
    tabIndex: disabled ? -1 : 0,
    'aria-valuenow': value,
    'aria-valuemin': min,
    'aria-valuemax': max,
    ...keyHandlers({
      ArrowUp: step(1),
      ArrowRight: step(1),
      ArrowDown: step(-1),
      ArrowLeft: step(-1),
      PageUp: step(6),
      PageDown: step(-6),
    }),
  }
}
