import PinOutlineIcon from '@mdi/svg/svg/pin-outline.svg'
import { StyleSheet } from 'react-native'
import { NO_VALUE } from '../../../protocol/wording/format'
import { useServices } from '../../context/ServicesContext'
import { useColumn } from '../../hooks/storeQueries'
import { colors } from '../../style/tokens'
import ActionButton from '../core/ActionButton'
import AppText from '../core/AppText'
import Card from '../core/Card'
import Hint from '../core/Hint'
import Readout, { ReadoutGrid } from '../core/Readout'
import Row from '../core/Row'

/** Cuts are made on how far the column has drifted from where it settled. */
export default function ColumnCard({ controllerId }) {
  const { stores, sessions } = useServices()
  const { now, reference, drift, trend, strength, canPin, stale } = useColumn(controllerId)
  const saveReference = next => stores.lastUsed.update(controllerId, { reference: next })

  // Raw, so that a later change of offset does not look like drift.
  function pin() {
    const { run, columnC } = sessions.snapshot(controllerId).status
    saveReference({ runId: run?.id ?? null, columnC })
  }

  return (
    <Card title='Column'>
      <ReadoutGrid>
        <Readout label='Now' value={now} stale={stale} />
        <Readout label='Reference' value={reference ?? NO_VALUE} stale={stale} testID='column-reference' />
        <Readout label='Drift' value={drift} stale={stale} testID='column-drift' />
      </ReadoutGrid>
      <AppText color={stale ? colors.quiet : colors.ink} testID='column-trend'>
        {trend}
      </AppText>
      <Row wrap>
        <ActionButton
          icon={PinOutlineIcon}
          label='Pin as reference'
          disabled={!canPin}
          onPress={pin}
          style={styles.grow}
        />
        {reference && <ActionButton label='Unpin' onPress={() => saveReference(null)} />}
      </Row>
      <Hint testID='strength'>{strength}</Hint>
    </Card>
  )
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
})
