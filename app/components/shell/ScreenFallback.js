import { StyleSheet, View } from 'react-native'
import { space } from '../../style/tokens'
import Note from '../core/Note'
import Page from '../core/Page'
import Spinner from '../core/Spinner'

/** Stands in for a screen whose code is on its way, or has `failed` to come or to draw. */
export default function ScreenFallback({ failed }) {
  if (!failed) {
    return (
      <View style={styles.loading}>
        <Spinner label='Loading' />
      </View>
    )
  }
  return (
    <Page>
      <Note tone='caution' title='This part of the app could not be shown'>
        Emergency stop and alarms still work. Check the connection. If that does not help, restart the app.
      </Note>
    </Page>
  )
}

const styles = StyleSheet.create({
  loading: { padding: space.xl, alignItems: 'center' },
})
