import Card from '../../components/Card'
import Row from '../../components/Row'
import Section from '../../components/Section'
import Status from '../../components/Status'
import { t } from '../../contexts/language'
import { colors } from '../../styles/theme'

const verdictOn = (count) =>
  count > 0
    ? {
        icon: 'warning',
        color: colors.amber,
        label: t('bladdersDue.short', { count }),
      }
    : {
        icon: 'checkmark-circle',
        color: colors.good,
        label: t('bladdersDue.enough'),
      }

export default function SparesCard({ sizes }) {
  return (
    <Section title={t('bladdersDue.spares')}>
      <Card>
        {sizes.map(({ size, needed, spares }) => (
          <Row
            key={size}
            title={size}
            caption={t('bladdersDue.need', { needed, spares })}
            trailing={<Status {...verdictOn(needed - spares)} />}
          />
        ))}
      </Card>
    </Section>
  )
}
