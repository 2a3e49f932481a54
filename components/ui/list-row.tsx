import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement, ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Icon } from './icon'
import { Text } from './text'

interface ListRowProps {
  title: string
  description?: string
  value?: string
  icon?: LucideIcon
  onPress?: () => void
  /** Takes the chevron's place, outside the pressable part, so it may be a button of its own. */
  trailing?: ReactNode
  'aria-label'?: string
  testID?: string
}

const ROW = 'min-h-12 flex-1 flex-row items-center gap-3 py-2'

export function ListRow({
  title,
  description,
  value,
  icon,
  onPress,
  trailing,
  ...props
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon as={icon} color="muted" />}
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        {description !== undefined && <Text variant="muted">{description}</Text>}
      </View>
      {value !== undefined && <Text variant="muted">{value}</Text>}
      {onPress && !trailing && <Icon as={ChevronRight} size={18} color="muted" />}
    </>
  )
  return (
    <View className="flex-row items-center gap-1">
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          className={`${ROW} active:opacity-60`}
          {...props}
        >
          {content}
        </Pressable>
      ) : (
        <View className={ROW} testID={props.testID}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  )
}
