import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'

interface FactProps {
  icon: LucideIcon
  title: string
  text: string
}

export function Fact({ icon, title, text }: FactProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-10 w-10 items-center justify-center rounded-md border border-line bg-paper">
        <Icon as={icon} color="ink" />
      </View>
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="muted">{text}</Text>
      </View>
    </View>
  )
}
