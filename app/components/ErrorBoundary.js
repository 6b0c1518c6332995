import { Component } from 'react'
import { StyleSheet, View } from 'react-native'
import { t } from '../contexts/language'
import EmptyState from './EmptyState'

// The outbox lives outside the screens, so it goes on sending behind this.
export default class ErrorBoundary extends Component {
  state = { hasCrashed: false }

  static getDerivedStateFromError() {
    return { hasCrashed: true }
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children
    return (
      <View style={styles.centre}>
        <EmptyState
          icon="construct-outline"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          action={{
            label: t('common.retry'),
            onPress: () => this.setState({ hasCrashed: false }),
          }}
        />
      </View>
    )
  }
}

const styles = StyleSheet.create({
  centre: { flex: 1, justifyContent: 'center' },
})
