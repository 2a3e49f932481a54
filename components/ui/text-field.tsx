import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useId, type ComponentProps, type ReactElement, type Ref } from 'react'
import { TextInput, View } from 'react-native'

import { cn } from '@/lib/cn'
import { useColors } from '@/lib/theme'

import { Icon } from './icon'
import { Text } from './text'

interface TextFieldProps extends ComponentProps<typeof TextInput> {
  label: string
  error?: string
  ref?: Ref<TextInput>
}

export function TextField({ label, error, className, ...props }: TextFieldProps): ReactElement {
  const colors = useColors()
  const errorId = useId()
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        className={cn(
          'min-h-12 rounded-md border bg-card px-3 py-2 font-sans text-[1rem] text-ink',
          error ? 'border-danger' : 'border-outline',
          className
        )}
        {...(error && { 'aria-invalid': true, 'aria-describedby': errorId })}
        {...props}
      />
      {error ? (
        <View
          id={errorId}
          role="alert"
          aria-live="assertive"
          className="flex-row items-center gap-1.5"
        >
          <Icon as={CircleAlert} size={16} color="danger" />
          <Text variant="muted" className="flex-1 text-danger">
            {error}
          </Text>
        </View>
      ) : null}
    </View>
  )
}
