import Card from '../../../components/Card'
import List from '../../../components/List'
import Row from '../../../components/Row'
import Screen from '../../../components/Screen'
import { t } from '../../../contexts/language'
import usePages from '../../../hooks/usePages'
import { colors } from '../../../styles/theme'

export default function LowStockScreen({ navigation }) {
  return (
    <Screen title={t('dashboard.kpis.lowStockItems')}>
      <List
        query={usePages('/products', { low: true })}
        renderItem={({ item: { id, name, code } }) => (
          <Card stripe={colors.amber}>
            <Row
              title={name}
              caption={code}
              onPress={() => navigation.navigate('Product', { id })}
            />
          </Card>
        )}
        empty={{ icon: 'cube-outline', title: t('dashboard.noneLow') }}
      />
    </Screen>
  )
}
