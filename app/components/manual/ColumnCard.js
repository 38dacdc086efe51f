import { StyleSheet } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import { NO_VALUE } from '../../domain/format'
import useColumn from '../../hooks/useColumn'
import { colors } from '../../style/tokens'
import ActionButton from '../core/ActionButton'
import Card from '../core/Card'
import Figure from '../core/Figure'
import Figures from '../core/Figures'
import Hint from '../core/Hint'
import Row from '../core/Row'
import Words from '../core/Words'

/** Cuts are made on how far the column has drifted from where it settled. */
export default function ColumnCard({ controllerId }) {
  const { stores, fleet } = useServices()
  const { now, reference, drift, trend, strength, canPin, old } = useColumn(controllerId)
  const keep = next => stores.habits.update(controllerId, { reference: next })

  // Raw, so that a later change of offset does not look like drift.
  function pin() {
    const { run, columnC } = fleet.snapshot(controllerId).status
    keep({ runId: run?.id ?? null, columnC })
  }

  return (
    <Card title='Column'>
      <Figures>
        <Figure label='Now' value={now} old={old} />
        <Figure label='Reference' value={reference ?? NO_VALUE} old={old} testID='column-reference' />
        <Figure label='Drift' value={drift} old={old} testID='column-drift' />
      </Figures>
      <Words color={old ? colors.quiet : colors.ink} testID='column-trend'>
        {trend}
      </Words>
      <Row wrap>
        <ActionButton
          icon='pin-outline'
          label='Pin as reference'
          disabled={!canPin}
          onPress={pin}
          style={styles.grow}
        />
        {reference && <ActionButton label='Unpin' onPress={() => keep(null)} />}
      </Row>
      <Hint testID='strength'>{strength}</Hint>
    </Card>
  )
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
})
