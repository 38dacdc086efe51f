import { formatTemperature } from '../../domain/format'
import { colors } from '../../style/tokens'
import Card from '../core/Card'
import Row from '../core/Row'
import Words from '../core/Words'
import { clockTime } from './runWords'

export default function PausesCard({ pauses }) {
  if (pauses.length === 0) return null
  return (
    <Card title='Pauses' testID='pauses'>
      {pauses.map(({ index, tempC, holdMin, reachedAt }) => (
        <Row key={index} wrap spread>
          <Words>
            {index}. {formatTemperature(tempC)} for {holdMin} min
          </Words>
          <Words kind='note' color={colors.quiet}>
            {reachedAt === null ? 'Not reached' : `Reached at ${clockTime(reachedAt)}`}
          </Words>
        </Row>
      ))}
    </Card>
  )
}
