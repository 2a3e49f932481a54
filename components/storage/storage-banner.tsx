import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/ui/banner'
import { saveSettings } from '@/lib/settings'
import { setReadProblem, useStorageProblems } from '@/lib/storage/problems'

/** Shows one storage problem at a time, a failing write first. */
export function StorageBanner(): ReactElement | null {
  const { t } = useTranslation('settings', { keyPrefix: 'storage' })
  const { settingsUnsaved, read } = useStorageProblems()

  if (settingsUnsaved) {
    return (
      <Banner
        tone="warning"
        title={t('unsaved')}
        description={t('unsavedHint')}
        actions={[{ label: t('retry'), onPress: saveSettings }]}
      />
    )
  }

  const kind = read.presets ? 'presets' : 'settings'
  const problem = read[kind]
  if (!problem) return null
  return (
    <Banner
      tone="warning"
      title={t(kind)}
      description={t(problem)}
      onDismiss={() => setReadProblem(kind, undefined)}
    />
  )
}
