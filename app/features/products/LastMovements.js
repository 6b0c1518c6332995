import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'
import Card from '../../components/Card'
import Section from '../../components/Section'
import SectionLink from '../../components/SectionLink'
import Text from '../../components/Text'
import { REFRESH_EVERY } from '../../config/settings'
import { t } from '../../contexts/language'
import useAnswer from '../../hooks/useAnswer'
import { colors, space } from '../../styles/theme'
import MovementRow from './MovementRow'

const SHOWN = 4

export default function LastMovements({ product }) {
  const { id, lastMovement } = product
  const navigation = useNavigation()
  const history = useAnswer(
    `/products/${id}/movements`,
    { limit: SHOWN },
    { refetchInterval: REFRESH_EVERY }
  ).data?.items
  // Offline, the product may know of a later movement than the stored history does.
  const movements =
    history?.[0]?.at >= lastMovement?.at ? history : [lastMovement]
  return (
    <Section
      title={t('products.lastMovements')}
      aside={
        lastMovement && (
          <SectionLink
            label={t('common.seeAll')}
            onPress={() => navigation.navigate('Movements', { id })}
          />
        )
      }>
      <Card style={styles.card}>
        {lastMovement ? (
          movements.map((movement, index) => (
            <MovementRow key={index} movement={movement} product={product} />
          ))
        ) : (
          <Text color={colors.muted}>{t('products.noMovements')}</Text>
        )}
      </Card>
    </Section>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
})
