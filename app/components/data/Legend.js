import { memo } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Line } from 'react-native-svg'
import { space } from '../../style/tokens'
import Row from '../core/Row'
import Words from '../core/Words'
import { TEMPERATURES } from './series'

/** `keys` names the drawn lines in one string, which lets it be memoised. */
export default memo(function Legend({ keys }) {
  return (
    <Row wrap style={styles.legend}>
      {TEMPERATURES.filter(({ key }) => keys.includes(key)).map(({ key, name, look }) => (
        <Row key={key} style={styles.entry}>
          <Svg aria-hidden width={28} height={8}>
            <Line x1={2} y1={4} x2={26} y2={4} {...look} />
          </Svg>
          <Words kind='note'>{name}</Words>
        </Row>
      ))}
    </Row>
  )
})

const styles = StyleSheet.create({
  legend: { columnGap: space.m, rowGap: space.xs },
  entry: { gap: space.xs },
})
