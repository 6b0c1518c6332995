import { Card, Stepper, Text } from '@mantine/core'
import { importColumns } from '#rules/imports.js'
import { t } from '../../services/words.js'
import { counted } from '../../utils/format.js'
import ColumnsStep from './ColumnsStep.jsx'
import FileStep from './FileStep.jsx'
import PreviewStep from './PreviewStep.jsx'
import SaveStep from './SaveStep.jsx'
import useImport from './useImport.js'

const steps = ['file', 'columns', 'preview', 'save']

function summariesOf({ kind, file, options, preview }) {
  if (!preview?.layout) return { file: preview && file.name }
  const { columns, rowCount } = preview.layout
  const fields = Object.keys(importColumns[kind])
  const matched = fields.filter(
    (field) => columns[field] || options.values?.[field]
  )
  return {
    file: file.name,
    columns: t('imports.columns.matched', {
      matched: matched.length,
      all: fields.length,
    }),
    preview: counted('imports.preview.rows', rowCount),
    save: t(`imports.kinds.${kind}`),
  }
}

export default function ImportSteps() {
  const job = useImport()
  const summaries = summariesOf(job)
  const { isPending, isSuccess } = job.saving
  const active = isSuccess ? steps.length : steps.indexOf(job.step)

  return (
    <Card style={{ overflow: 'visible' }}>
      <Stepper
        active={active}
        size="sm"
        mb="xl"
        onStepClick={(index) =>
          index === 0 ? job.startAgain() : job.setStep(steps[index])
        }>
        {steps.map((step, index) => (
          <Stepper.Step
            key={step}
            label={t(`imports.steps.${step}`)}
            description={
              summaries[step] && (
                <Text span display="block" size="xs" maw={200} truncate>
                  {summaries[step]}
                </Text>
              )
            }
            aria-current={index === active ? 'step' : undefined}
            allowStepSelect={index < active && !isPending && !isSuccess}
          />
        ))}
      </Stepper>
      {job.step === 'file' && <FileStep job={job} />}
      {job.step === 'columns' && <ColumnsStep job={job} />}
      {job.step === 'preview' && <PreviewStep job={job} />}
      {job.step === 'save' && <SaveStep job={job} />}
    </Card>
  )
}
