import Card from '../../../components/Card'
import Row from '../../../components/Row'
import Screen from '../../../components/Screen'
import Section from '../../../components/Section'
import { t } from '../../../contexts/language'
import { colors } from '../../../styles/theme'
import { reportKinds } from '../documents/reports'
import RecordExports from './RecordExports'

const Entry = ({ words, ...row }) => (
  <Card>
    <Row
      iconColor={colors.actionText}
      title={t(`${words}.title`)}
      caption={t(`${words}.about`)}
      {...row}
    />
  </Card>
)

export default function ReportMenuScreen({ navigation }) {
  return (
    <Screen scroll title={t('reports.title')}>
      <Section title={t('reports.thisShift')}>
        <Entry
          words="handover"
          icon="document-text-outline"
          onPress={() => navigation.navigate('Handover')}
        />
      </Section>
      <Section title={t('reports.anyDates')}>
        {Object.entries(reportKinds).map(([kind, { icon }]) => (
          <Entry
            key={kind}
            words={`reports.${kind}`}
            icon={icon}
            onPress={() => navigation.navigate('Report', { kind })}
          />
        ))}
      </Section>
      <RecordExports />
    </Screen>
  )
}
