import * as Primitive from '@rn-primitives/dialog'
import X from 'lucide-react-native/icons/x'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { cn } from '@/lib/cn'

import { IconButton } from './button'
import { Text } from './text'

const CARD_WIDTH = 480

interface DialogProps {
  open: boolean
  onClose: () => void
  title: string
  description?: string
  /** Buttons, which stay in view while the content scrolls. */
  footer?: ReactNode
  children?: ReactNode
}

/** A sheet from the bottom on an upright phone, and a centred card where there is more width. */
export function Dialog({ open, ...props }: DialogProps): ReactElement | null {
  if (!open) return null
  return (
    <Primitive.Root open onOpenChange={props.onClose} className="absolute">
      <Primitive.Portal>
        <Panel {...props} />
      </Primitive.Portal>
    </Primitive.Root>
  )
}

function Panel({
  onClose,
  title,
  description,
  footer,
  children,
}: Omit<DialogProps, 'open'>): ReactElement {
  const { t } = useTranslation('common')
  const { width, height } = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const sheet = width <= CARD_WIDTH
  return (
    <Primitive.Overlay
      tabIndex={-1}
      className="absolute inset-0 bg-black/60 web:fixed web:cursor-default"
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          alignItems: 'center',
          justifyContent: sheet ? 'flex-end' : 'center',
          paddingTop: insets.top,
        }}
      >
        <Primitive.Content
          className={cn(
            'shrink border border-line bg-card',
            sheet ? 'rounded-t-xl border-b-0' : 'rounded-xl'
          )}
          style={{
            width: Math.min(width, CARD_WIDTH),
            maxHeight: height - insets.top - 24,
            paddingBottom: 16 + (sheet ? insets.bottom : 0),
          }}
        >
          <View className="flex-row items-center gap-2 pl-5 pr-2 pt-2">
            <Primitive.Title
              className="min-w-0 flex-1 py-2 font-serif text-xl text-ink web:break-words"
              role="heading"
              aria-level={2}
            >
              {title}
            </Primitive.Title>
            <IconButton icon={X} label={t('close')} onPress={onClose} />
          </View>
          <ScrollView
            className="shrink grow-0"
            contentContainerClassName="gap-3 px-5 py-1"
            keyboardShouldPersistTaps="handled"
          >
            {description !== undefined && (
              <Primitive.Description asChild>
                <Text className="text-muted">{description}</Text>
              </Primitive.Description>
            )}
            {children}
          </ScrollView>
          {footer && (
            <View className="flex-row flex-wrap justify-end gap-2 px-5 pt-3">{footer}</View>
          )}
        </Primitive.Content>
      </KeyboardAvoidingView>
    </Primitive.Overlay>
  )
}
