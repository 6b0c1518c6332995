import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { excerptOf, identityKey } from '#rules/text.js'
import Button from '../../components/Button'
import LoadState from '../../components/LoadState'
import Notice from '../../components/Notice'
import Scanner from '../../components/Scanner'
import Sheet from '../../components/Sheet'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { api } from '../../services/api'
import { errorText } from '../../utils/errorText'
import usePresses from './usePresses'

// Presses and their bladders are found with no connection.
function findTag(presses, code) {
  const isIt = (record) =>
    record && identityKey(record.code) === identityKey(code)
  const pressId = presses.find(isIt)?.id
  const bladderId = presses.find((press) => isIt(press.bladder))?.bladder.id
  return pressId || bladderId
    ? { pressId, bladderId }
    : api.get('/tags', { code })
}

// Scans a press's or a bladder's label. `onFound({ pressId, bladderId })` may
// give a sentence on why it will not do, and then the scanner stays open.
export default function TagScanner({ title, help, onFound, onClose }) {
  const navigation = useNavigation()
  const presses = usePresses().data ?? []
  const [outcome, setOutcome] = useState({})

  async function lookUp(code) {
    setOutcome({ isLooking: true })
    try {
      const tag = await findTag(presses, code)
      if (!tag.pressId && !tag.bladderId)
        return setOutcome({ unknownCode: excerptOf(code) })
      const objection = await onFound(tag)
      return objection ? setOutcome({ objection }) : onClose()
    } catch (error) {
      setOutcome({ objection: errorText(error) })
    }
  }

  function reportUnknown() {
    onClose()
    const description = t('tags.reportText', { code: outcome.unknownCode })
    navigation.navigate('ReportIssue', {
      category: 'bladder',
      severity: 'medium',
      description,
    })
  }

  return (
    <Sheet scroll title={title} onClose={onClose}>
      {help && <Text>{help}</Text>}
      <Scanner onCode={lookUp} paused={outcome.isLooking} />
      {outcome.isLooking && <LoadState query={{}} />}
      {outcome.objection && <Notice title={outcome.objection} />}
      {outcome.unknownCode && (
        <Notice
          kind="warning"
          title={t('tags.unknown', { code: outcome.unknownCode })}
          message={t('tags.unknownHelp')}>
          <Button
            compact
            kind="outline"
            label={t('tags.report')}
            onPress={reportUnknown}
          />
        </Notice>
      )}
    </Sheet>
  )
}
