import { StyleSheet } from 'react-native'
import Card from '../../components/Card'
import Row from '../../components/Row'
import Section from '../../components/Section'
import { t } from '../../contexts/language'
import { colors, space } from '../../styles/theme'

const icons = {
  presses: 'grid-outline',
  cures: 'pulse',
  stock: 'cube-outline',
}

// What a new plant has yet to connect.
export default function MissingSources({ recorded }) {
  const missing = Object.keys(icons).filter((source) => !recorded[source])
  if (missing.length === 0) return null
  return (
    <Card>
      <Section title={t('dashboard.connect.title')} style={styles.steps}>
        {missing.map((source) => (
          <Row
            key={source}
            icon={icons[source]}
            iconColor={colors.actionText}
            title={t(`dashboard.connect.${source}.title`)}
            caption={t(`dashboard.connect.${source}.how`)}
          />
        ))}
      </Section>
    </Card>
  )
}

const styles = StyleSheet.create({ steps: { gap: space.md } })
