import { keepPreviousData } from '@tanstack/react-query'
import { useMemo, useState } from 'react'
import Button from '../../../components/Button'
import Stepper from '../../../components/Stepper'
import Text from '../../../components/Text'
import { REFRESH_EVERY } from '../../../config/settings'
import { t } from '../../../contexts/language'
import useAnswer from '../../../hooks/useAnswer'
import { layout } from '../../../styles/theme'
import { handoverDocument, shiftHours } from '../documents/handover'
import { scopeLabel } from '../filters/labels'
import DocumentScreen from './DocumentScreen'

export default function HandoverScreen() {
  // With none chosen, the server answers for the shift that is running.
  const [chosen, choose] = useState(null)
  const query = useAnswer('/handover', chosen, {
    refetchInterval: REFRESH_EVERY,
    // The arrows stay under the finger while the next shift loads.
    placeholderData: keepPreviousData,
  })
  const handover = query.data
  const document = useMemo(
    () => handover && handoverDocument(handover),
    [handover]
  )
  const stepTo = (shift) => shift && (() => choose(shift))
  const isElsewhere = handover ? handover.next : chosen
  return (
    <DocumentScreen
      title={t('handover.title')}
      query={query}
      document={document}
      controls={
        <>
          {handover && (
            <Stepper
              onEarlier={stepTo(handover.previous)}
              onLater={stepTo(handover.next)}>
              <Text variant="code" style={layout.centerText}>
                {scopeLabel(handover.scope)}
              </Text>
              <Text variant="caption" style={layout.centerText}>
                {query.isPlaceholderData
                  ? `${t('common.loading')}…`
                  : shiftHours(handover)}
              </Text>
            </Stepper>
          )}
          {isElsewhere && (
            <Button
              kind="link"
              label={t('handover.current')}
              onPress={() => choose(null)}
            />
          )}
        </>
      }
    />
  )
}
