import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { actionsOn, issueSteps } from '#rules/issues.js'
import Button from '../../components/Button'
import Notice from '../../components/Notice'
import { t } from '../../contexts/language'
import { space } from '../../styles/theme'
import { errorText } from '../../utils/errorText'
import NoteDialog from './NoteDialog'
import advanceIssue from './advanceIssue'

const icons = { acknowledge: 'checkmark', resolve: 'checkmark-done' }

export default function IssueActions({ issue }) {
  const [actionNeedingNote, setActionNeedingNote] = useState(null)
  const step = useMutation({
    mutationFn: (action) => advanceIssue(issue.id, action),
  })
  const start = (action) =>
    issueSteps[action].needsNote
      ? setActionNeedingNote(action)
      : step.mutate(action)

  return (
    <>
      {step.error && <Notice title={errorText(step.error)} />}
      <View style={styles.actions}>
        {actionsOn(issue).map((action) => (
          <Button
            key={action}
            kind={action === 'reject' ? 'outline' : 'main'}
            icon={icons[action]}
            label={t(`issues.actions.${action}`)}
            busy={step.isPending && step.variables === action}
            onPress={() => start(action)}
            style={action === 'reject' ? styles.minor : styles.major}
          />
        ))}
      </View>
      {actionNeedingNote && (
        <NoteDialog
          issueId={issue.id}
          action={actionNeedingNote}
          onClose={() => setActionNeedingNote(null)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row-reverse', gap: space.sm },
  major: { flexGrow: 3, flexShrink: 1 },
  minor: { flexGrow: 1 },
})
