import { ActivityIndicator, StyleSheet } from 'react-native'
import { t } from '../contexts/language'
import { colors } from '../styles/theme'
import { errorText } from '../utils/errorText'
import EmptyState from './EmptyState'

// Stands in for a query that has no data yet: a spinner, or the cause and Retry.
export default function LoadState({ query: { error, refetch } }) {
  if (!error) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.actionText}
        style={styles.spinner}
      />
    )
  }
  const isOffline = error.code === 'connection_needed'
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      color={isOffline ? colors.amber : colors.danger}
      title={isOffline ? errorText(error) : t('common.couldNotLoad')}
      message={isOffline ? t('common.notStored') : errorText(error)}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        onPress: () => refetch(),
      }}
    />
  )
}

const styles = StyleSheet.create({ spinner: { padding: 48 } })
