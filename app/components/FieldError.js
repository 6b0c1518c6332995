import { use, useLayoutEffect, useRef } from 'react'
import { View } from 'react-native'
import { colors, layout } from '../styles/theme'
import Icon from './Icon'
import Text from './Text'
import { MarkedFields } from './markedFields'

export default function FieldError({ message }) {
  const { marks } = use(MarkedFields)
  const view = useRef()
  useLayoutEffect(() => {
    if (!message) return
    marks?.add(view)
    return () => void marks?.delete(view)
  }, [marks, message])

  if (!message) return null
  return (
    <View
      ref={view}
      collapsable={false}
      role="alert"
      aria-live="polite"
      style={layout.row}>
      <Icon name="alert-circle" size={18} color={colors.danger} />
      <Text variant="label" color={colors.danger} style={layout.fill}>
        {message}
      </Text>
    </View>
  )
}
