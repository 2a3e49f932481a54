import Constants from 'expo-constants'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'

export function Statements(): ReactElement {
  const { t } = useTranslation('legal')
  const { name, version } = Constants.expoConfig ?? {}
  return (
    <View className="gap-3">
      <Text variant="muted">
        {name} · {t('version', { version })}
      </Text>
      {(['privacy', 'hearing', 'licence'] as const).map((topic) => (
        <Card key={topic} title={t(`${topic}.title`)} className="gap-1.5">
          <Text>{t(`${topic}.body`)}</Text>
        </Card>
      ))}
    </View>
  )
}
