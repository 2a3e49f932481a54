import type { ReactElement } from 'react'
import { Text } from 'react-native'

/** Sets the words between asterisks in bold. It goes inside a Text, whose size it keeps. */
export function Emphasis({ text }: { text: string }): ReactElement {
  return (
    <>
      {text.split('*').map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} className="font-semibold">
            {part}
          </Text>
        )
      )}
    </>
  )
}
