import { useState } from 'react'
import Button from '../../../components/Button'
import Text from '../../../components/Text'
import { REFRESH_EVERY } from '../../../config/settings'
import { t } from '../../../contexts/language'
import useAnswer from '../../../hooks/useAnswer'
import { layout } from '../../../styles/theme'
import Stepper from '../Stepper'
import { handoverDocument, shiftHours } from '../documents/handover'
import { scopeLabel } from '../filters/labels'
import DocumentScreen from './DocumentScreen'

export default function HandoverScreen() {
  // With none chosen, the server answers for the shift that is running.
  const [chosen, choose] = useState(null)
  const query = useAnswer('/handover', chosen, {
    refetchInterval: REFRESH_EVERY,
  })
  const handover = query.data
  const stepTo = (shift) => shift && (() => choose(shift))
  const wayBack = chosen && (
    <Button
      kind="link"
      label={t('handover.current')}
      onPress={() => choose(null)}
    />
  )
  return (
    <DocumentScreen
      title={t('handover.title')}
      query={query}
      document={handover && handoverDocument(handover)}
      controls={
        handover ? (
          <Stepper
            onEarlier={stepTo(handover.previous)}
            onLater={stepTo(handover.next)}>
            <Text variant="strong" style={layout.centerText}>
              {scopeLabel(handover.scope)}
            </Text>
            <Text variant="caption" style={layout.centerText}>
              {shiftHours(handover)}
            </Text>
          </Stepper>
        ) : (
          wayBack
        )
      }
    />
  )
}
