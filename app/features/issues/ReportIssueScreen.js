import { useState } from 'react'
import { issueCategories, severities } from '#rules/issues.js'
import Card from '../../components/Card'
import Choices from '../../components/Choices'
import Notice from '../../components/Notice'
import SaveButton from '../../components/SaveButton'
import Screen from '../../components/Screen'
import Section from '../../components/Section'
import SwitchRow from '../../components/SwitchRow'
import { useIsOnline } from '../../contexts/connection'
import { t } from '../../contexts/language'
import { colors, layout } from '../../styles/theme'
import { errorText } from '../../utils/errorText'
import OpenIssuesOnPress from './OpenIssuesOnPress'
import PhotoField from './PhotoField'
import PressField from './PressField'
import SymptomFields from './SymptomFields'
import { severityLook } from './looks'
import useReportIssue from './useReportIssue'

export default function ReportIssueScreen({ route }) {
  const { form, press, canMarkDown, refusal } = useReportIssue(
    route.params ?? {}
  )
  const [isAddingPhoto, setIsAddingPhoto] = useState(false)
  const isOnline = useIsOnline()
  const submitLabel = t(isOnline ? 'report.send' : 'report.sendLater')
  const categoryOptions = issueCategories.map((value) => ({
    value,
    label: t(`issueCategories.${value}`),
  }))
  const severityOptions = severities.map((value) => ({
    value,
    ...severityLook(value),
  }))
  const choice = (name) => ({
    ...form.field(name),
    error: form.errorOf(name) && t('common.chooseOne'),
  })

  return (
    <Screen
      scroll
      title={t('issues.report')}
      footer={
        <SaveButton
          form={form}
          icon="send"
          label={submitLabel}
          disabled={isAddingPhoto}
        />
      }>
      {refusal && <Notice kind="warning" title={errorText(refusal)} />}
      <PressField press={press} {...form.field('pressId')} />
      {press && (
        <OpenIssuesOnPress
          pressId={press.id}
          title={t('report.alreadyOpen', { code: press.code })}
        />
      )}
      <Section title={t('issues.category')}>
        <Choices
          columns={3}
          label={t('issues.category')}
          options={categoryOptions}
          {...choice('category')}
        />
      </Section>
      <Section title={t('issues.severity')}>
        <Choices
          columns={4}
          label={t('issues.severity')}
          options={severityOptions}
          {...choice('severity')}
        />
      </Section>
      <SymptomFields form={form} />
      <PhotoField
        isBusy={isAddingPhoto}
        onBusy={setIsAddingPhoto}
        {...form.field('photoUris')}
      />
      {canMarkDown && (
        <Card style={layout.rows}>
          <SwitchRow
            icon="alert-circle"
            iconColor={colors.danger}
            title={t('report.markDown', { code: press.code })}
            caption={!isOnline && t('report.markDownHelp')}
            value={form.values.marksDown}
            onChange={(marksDown) => form.set({ marksDown })}
          />
        </Card>
      )}
    </Screen>
  )
}
