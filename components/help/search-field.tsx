import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'

import { IconButton } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { useColors } from '@/lib/theme'

interface SearchFieldProps {
  query: string
  onChange: (query: string) => void
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('help')
  const { muted, accent } = useColors()
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={t('search.label')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={muted}
        selectionColor={accent}
        value={query}
        onChangeText={onChange}
        maxLength={80}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        className="min-h-12 rounded-md border border-outline bg-card px-11 py-2 font-sans text-[1rem] text-ink"
      />
      <View className="pointer-events-none absolute left-3">
        <Icon as={Search} color="muted" />
      </View>
      {query !== '' && (
        <IconButton
          icon={X}
          label={t('search.clear')}
          className="absolute right-0.5"
          onPress={() => onChange('')}
        />
      )}
    </View>
  )
}
