import { type ReactElement, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SectionList, View } from 'react-native'

import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import {
  MAX_PRESETS,
  type Preset,
  QUICK_SETUPS,
  useActivePreset,
  usePresets,
  type UserPreset,
  VENUES,
} from '@/lib/presets'

import { PresetMenu } from './preset-menu'
import { PresetRow, useRowTools } from './preset-row'

interface Section {
  key: string
  title: string
  note?: string
  data: Preset[]
}

function useSections(): Section[] {
  const { t, i18n } = useTranslation(['presets', 'setups'])
  const presets = usePresets((state) => state.presets)
  return useMemo(() => {
    const { compare } = new Intl.Collator(i18n.language, { numeric: true })
    return [
      {
        key: 'user',
        title: t('yours'),
        note: t('used', { used: presets.length, max: MAX_PRESETS }),
        data: [...presets].sort((a, b) => compare(a.name, b.name)),
      },
      { key: 'quick', title: t('setups:quickSetups'), data: QUICK_SETUPS },
      { key: 'venue', title: t('setups:venues'), data: VENUES },
    ]
  }, [presets, t, i18n.language])
}

function SectionHeader({ title, note }: Pick<Section, 'title' | 'note'>): ReactElement {
  return (
    <View className="flex-row items-baseline justify-between gap-3 pb-2 pt-4">
      <Text variant="heading" className="shrink">
        {title}
      </Text>
      {note !== undefined && <Text variant="muted">{note}</Text>}
    </View>
  )
}

function NoPresets(): ReactElement {
  const { t } = useTranslation('presets')
  return (
    <Card className="gap-1 border-dashed border-outline bg-transparent">
      <Text variant="label">{t('empty')}</Text>
      <Text variant="muted">{t('emptyHint')}</Text>
    </Card>
  )
}

export function PresetList({ header }: { header: ReactElement }): ReactElement {
  const sections = useSections()
  const active = useActivePreset()
  const tools = useRowTools()
  const [menuFor, setMenuFor] = useState<UserPreset | null>(null)

  return (
    <>
      <SectionList
        testID="preset-list"
        sections={sections}
        extraData={active}
        keyExtractor={({ id }) => id}
        initialNumToRender={5}
        updateCellsBatchingPeriod={0}
        maxToRenderPerBatch={5}
        windowSize={5}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={{ paddingBottom: 24 }}
        tabIndex={0}
        ListHeaderComponent={header}
        renderSectionHeader={({ section: { title, note } }) => (
          <SectionHeader title={title} note={note} />
        )}
        renderSectionFooter={({ section }) => (section.data.length === 0 ? <NoPresets /> : null)}
        renderItem={({ item, index, section }) => (
          <PresetRow
            tools={tools}
            preset={item}
            active={item.id === active?.id}
            first={index === 0}
            last={index === section.data.length - 1}
            onMenu={setMenuFor}
          />
        )}
      />
      {menuFor && <PresetMenu preset={menuFor} onClose={() => setMenuFor(null)} />}
    </>
  )
}
