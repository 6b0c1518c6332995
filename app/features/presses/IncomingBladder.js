import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { installObstacle } from '#rules/bladders.js'
import Button from '../../components/Button'
import Card from '../../components/Card'
import FieldError from '../../components/FieldError'
import LoadState from '../../components/LoadState'
import Section from '../../components/Section'
import SectionLink from '../../components/SectionLink'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { api } from '../../services/api'
import { ask } from '../../services/ask'
import { colors, layout, space } from '../../styles/theme'
import SparePicker from './SparePicker'
import SpareRow from './SpareRow'
import TagScanner from './TagScanner'
import useSpares from './useSpares'

const USABLE_SHOWN = 4
const WORN_SHOWN = 2

// A few of the right size. The chosen one is always among them.
function shortList({ sameSize }, incoming) {
  const few = [
    ...sameSize
      .filter((spare) => !installObstacle(spare))
      .slice(0, USABLE_SHOWN),
    ...sameSize.filter(installObstacle).slice(0, WORN_SHOWN),
  ]
  return !incoming || few.some(({ id }) => id === incoming.id)
    ? few
    : [incoming, ...few]
}

const confirmSize = (press, usualSize, { code, size }) =>
  ask({
    title: t('pressEdit.otherSizeTitle'),
    message: t('pressEdit.otherSizeMessage', {
      code,
      size,
      press: press.code,
      usualSize,
    }),
    answers: [
      { label: t('pressEdit.chooseAnother'), value: false },
      {
        label: t('pressEdit.installAnyway', { size }),
        value: true,
        kind: 'outline',
      },
    ],
  })

export default function IncomingBladder({ press, form }) {
  const spares = useSpares(press)
  const [sheet, setSheet] = useState(null)
  const { incoming, bladderInId } = form.values
  const shown = shortList(spares, incoming)
  const count = spares.query.data?.length ?? 0
  const close = () => setSheet(null)

  async function choose(bladder) {
    close()
    if (
      bladder &&
      !spares.fits(bladder) &&
      !(await confirmSize(press, spares.size, bladder))
    )
      return
    form.set({ incoming: bladder, bladderInId: bladder?.id ?? null })
    form.clearErrors()
  }

  async function takeScanned({ bladderId }) {
    if (!bladderId) return t('pressEdit.scannedAPress')
    const bladder = await api.get(`/bladders/${bladderId}`)
    const obstacle = installObstacle(bladder)
    if (obstacle) return t(`errors.${obstacle}`, { bladder: bladder.code })
    choose(bladder)
  }

  return (
    <Section
      title={t('pressEdit.install')}
      aside={
        <SectionLink
          icon="scan"
          label={t('pressEdit.scanTag')}
          onPress={() => setSheet('scan')}
        />
      }>
      {spares.query.data ? (
        <Card style={layout.rows}>
          {shown.map((bladder) => (
            <SpareRow
              key={bladder.id}
              bladder={bladder}
              isChosen={bladder.id === bladderInId}
              onChoose={choose}
            />
          ))}
          {shown.length === 0 && (
            <Text color={colors.muted} style={styles.none}>
              {spares.size
                ? t('pressEdit.noneOfSize', { size: spares.size })
                : t('pressEdit.noSpares')}
            </Text>
          )}
          {count > shown.length && (
            <Button
              kind="link"
              label={t('pressEdit.allSpares', { count })}
              onPress={() => setSheet('all')}
            />
          )}
        </Card>
      ) : (
        <LoadState query={spares.query} />
      )}
      <FieldError message={form.errorOf('bladderInId')} />
      {sheet === 'all' && (
        <SparePicker
          spares={spares}
          chosenId={bladderInId}
          onChoose={choose}
          onClose={close}
        />
      )}
      {sheet === 'scan' && (
        <TagScanner
          title={t('pressEdit.scanTag')}
          onFound={takeScanned}
          onClose={close}
        />
      )}
    </Section>
  )
}

const styles = StyleSheet.create({
  none: { paddingVertical: space.md },
})
