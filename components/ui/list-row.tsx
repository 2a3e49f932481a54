import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { Icon } from './icon'
import { Text } from './text'

interface ListRowProps {
  title: string
  description?: string
  value?: string
  icon?: LucideIcon
  onPress?: () => void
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
      {onPress && <Icon as={ChevronRight} size={18} color="muted" />}
    </>
  )
  return (
    <View className="flex-row">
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
    </View>
  )
}
