import LoadState from '../../components/LoadState'
import Screen from '../../components/Screen'
import { t } from '../../contexts/language'
import EditPressForm from './EditPressForm'
import usePress from './usePress'

export default function EditPressScreen({ route }) {
  const { press, query } = usePress(route.params.id)
  if (press) return <EditPressForm key={press.id} opened={press} />
  return (
    <Screen title={t('presses.editStatus')}>
      <LoadState query={query} />
    </Screen>
  )
}
