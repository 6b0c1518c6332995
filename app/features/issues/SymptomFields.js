import { useState } from 'react'
import { symptoms } from '#rules/issues.js'
import Choices from '../../components/Choices'
import Field from '../../components/Field'
import Section from '../../components/Section'
import SectionLink from '../../components/SectionLink'
import { t } from '../../contexts/language'

const FIRST_SHOWN = 3
const allSymptoms = Object.keys(symptoms)
const sentenceOf = (symptom) => (symptom ? t(`symptoms.${symptom}.text`) : '')

// A chip swaps its own sentence and severity, and leaves what the author set by hand.
function withSymptom(values, symptom) {
  const ownWords = values.description
    .replace(sentenceOf(values.symptom), '')
    .trim()
  const hasOwnSeverity =
    values.severity && values.severity !== symptoms[values.symptom]?.severity
  const { category, severity } = symptoms[symptom] ?? values
  return {
    symptom,
    category,
    severity: hasOwnSeverity ? values.severity : severity,
    description: `${sentenceOf(symptom)} ${ownWords}`.trim(),
  }
}

export default function SymptomFields({ form }) {
  const [showsAll, setShowsAll] = useState(false)
  const { category, symptom } = form.values
  const likely = allSymptoms
    .filter((name) => !category || symptoms[name].category === category)
    .slice(0, FIRST_SHOWN)
  const options = allSymptoms
    .filter((name) => showsAll || name === symptom || likely.includes(name))
    .map((value) => ({ value, label: t(`symptoms.${value}.label`) }))

  return (
    <Section
      title={t('report.whatHappened')}
      aside={
        !showsAll && (
          <SectionLink
            label={t('common.more')}
            onPress={() => setShowsAll(true)}
          />
        )
      }>
      <Choices
        columns={3}
        optional
        label={t('report.symptom')}
        options={options}
        value={symptom}
        onChange={(next) => form.set(withSymptom(form.values, next))}
      />
      <Field
        bare
        multiline
        label={t('report.description')}
        placeholder={t('report.descriptionHint')}
        {...form.field('description')}
      />
    </Section>
  )
}
