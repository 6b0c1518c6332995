import { useState } from 'react'
import { readServerAddress } from '#rules/serverAddress.js'
import Button from '../components/Button'
import Field from '../components/Field'
import SaveButton from '../components/SaveButton'
import Scanner from '../components/Scanner'
import Screen from '../components/Screen'
import Sheet from '../components/Sheet'
import Text from '../components/Text'
import { t } from '../contexts/language'
import { useSession } from '../contexts/session'
import useForm from '../hooks/useForm'
import { ApiError, api } from '../services/api'
import { chooseServer } from '../services/session'
import { toast } from '../services/toast'

export default function ServerScreen({ navigation }) {
  const { serverUrl } = useSession()
  const [isScanning, setIsScanning] = useState(false)
  const form = useForm({
    defaults: { address: serverUrl ?? '' },
    toInput: ({ address }) =>
      readServerAddress(address, { allowPlainHttp: __DEV__ }),
    check: ({ problem }) => problem && { code: problem, field: 'address' },
    async save({ url }) {
      const health = await api
        .get('/health', null, { baseURL: `${url}/api` })
        .catch(() => null)
      if (health?.product !== 'treadshift')
        throw new ApiError({ code: 'no_server_there', field: 'address' })
      await chooseServer(url)
      toast(t('server.saved'))
      navigation.popTo('SignIn')
    },
  })

  function takeScanned(address) {
    form.set({ address })
    setIsScanning(false)
  }

  return (
    <Screen
      scroll
      title={t('server.title')}
      footer={<SaveButton form={form} label={t('server.submit')} />}>
      <Text>{t('server.intro')}</Text>
      <Field
        label={t('server.address')}
        icon="business-outline"
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.field('address')}
      />
      <Button
        kind="outline"
        icon="qr-code-outline"
        label={t('server.scan')}
        onPress={() => setIsScanning(true)}
      />
      {isScanning && (
        <Sheet
          scroll
          title={t('server.scan')}
          onClose={() => setIsScanning(false)}>
          <Scanner onCode={takeScanned} />
        </Sheet>
      )}
    </Screen>
  )
}
