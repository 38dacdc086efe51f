import { memo } from 'react'
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg'
import { colors, fonts } from '../../style/tokens'

export const DRAWING_WIDTH = 108

/** The rows of values beside each drawing, from the top. `x` is where a row's line meets its part. */
export const DRAWING_ROWS = {
  column: [
    { name: 'vent', height: 26, x: 78 },
    { name: 'takeoff', height: 26, x: 78 },
    { name: 'column', height: 47, x: 78, isLarge: true },
    { name: 'boiler', height: 47, x: 78, isLarge: true },
    { name: 'heater', height: 26 },
  ],
  pot: [
    { name: 'vent', height: 26, x: 12 },
    { name: 'column', height: 60, x: 76, isLarge: true },
    { name: 'boiler', height: 60, x: 76, isLarge: true },
    { name: 'heater', height: 26 },
  ],
  tun: [
    { name: 'mash', height: 68, x: 78, isLarge: true },
    { name: 'target', height: 30 },
    { name: 'heater', height: 30 },
  ],
}

export const heightOf = rows => rows.reduce((sum, { height }) => sum + height, 0)

const JAR_X = { A: 12, B: 38 }

const line = { fill: 'none', stroke: colors.ink, strokeWidth: 1.75, strokeLinejoin: 'round', strokeLinecap: 'round' }
const steel = { ...line, fill: colors.page }

// Shape as well as colour: whatever flows or heats is thick, and an open valve is filled.
const Pipe = ({ d, on, color }) => (
  <Path d={d} {...line} stroke={on ? color : colors.quiet} strokeWidth={on ? 3.5 : 1.25} />
)

const Element = ({ x, y, on }) => <Pipe d={`M${x} ${y + 3}l6 -6l6 6l6 -6l6 6l6 -6l6 6`} on={on} color={colors.ember} />

const Valve = ({ x, y, turn = 0, open, color }) => (
  <Path
    d='M-6 -7H6L-6 7H6Z'
    transform={`translate(${x} ${y}) rotate(${turn})`}
    {...line}
    fill={open ? color : colors.page}
  />
)

const Jar = ({ x, y, filling, letter }) => (
  <G>
    <Path
      d={`M${x - 6} ${y}v4l-4 4v19q0 3 3 3h14q3 0 3 -3v-19l-4 -4v-4`}
      {...line}
      fill={filling ? colors.accent : colors.page}
    />
    {letter && (
      <Text x={x} y={y + 23} fontFamily={fonts.bold} fontSize={14} fill={colors.ink} textAnchor='middle'>
        {letter}
      </Text>
    )}
  </G>
)

function Column({ outlets, water, heating }) {
  // The two share a stretch of pipe, where the flowing one must lie on top.
  const branches = Object.entries(outlets).sort(([, a], [, b]) => a - b)
  return (
    <G>
      <Pipe d='M4 20H66' on={water} color={colors.water} />
      {water !== undefined && <Valve x={38} y={20} turn={90} open={water} color={colors.water} />}
      {branches.map(([outlet, open]) => (
        <G key={outlet}>
          <Pipe d={`M68 40H${JAR_X[outlet] + 6}q-6 0 -6 6V82`} on={open} color={colors.accent} />
          <Valve x={JAR_X[outlet]} y={62} open={open} color={colors.accent} />
          <Jar x={JAR_X[outlet]} y={86} filling={open} letter={outlet} />
        </G>
      ))}
      <Path d='M75 6V1M81 6V1' {...line} />
      <Rect x={70} y={44} width={16} height={62} {...steel} />
      <Path d='M74 54h8M74 62h8M74 88h8M74 96h8' {...line} stroke={colors.rule} />
      <Rect x={66} y={6} width={24} height={27} rx={5} {...steel} />
      <Path d='M71 20l14 3l-14 3l14 3' {...line} strokeWidth={1.25} stroke={water ? colors.water : colors.quiet} />
      <Rect x={67} y={33} width={22} height={13} rx={3} {...steel} />
      <Path d='M70 104q-16 3 -17 17v42q0 7 7 7h36q7 0 7 -7v-42q-1 -14 -17 -17Z' {...line} fill={colors.accentWash} />
      <Element x={60} y={159} on={heating} />
    </G>
  )
}

function Pot({ water, heating, collecting }) {
  return (
    <G>
      <Path d='M12 58V16' {...line} stroke={colors.quiet} strokeWidth={1.25} />
      <Path
        d='M66 94q-12 -14 2 -28q3 -4 3 -18q0 -7 -7 -5L24 58l-2 -6l41 -17q18 -5 18 13q0 14 3 18q14 14 2 28Z'
        {...steel}
      />
      <Rect x={5} y={54} width={28} height={60} rx={5} {...steel} />
      <Pipe d='M11 65l16 6l-16 6l16 6l-16 6l16 6l-16 6' on={water} color={colors.water} />
      <Pipe d='M19 116V135' on={collecting} color={colors.accent} />
      <Jar x={19} y={140} filling={collecting} />
      <Path d='M66 94q-19 5 -19 26v43q0 7 7 7h44q7 0 7 -7v-43q0 -21 -19 -26Z' {...line} fill={colors.accentWash} />
      <Element x={58} y={159} on={heating} />
    </G>
  )
}

function Tun({ water, heating }) {
  return (
    <G>
      <Path d='M10 24h88v94q0 8 -8 8H18q-8 0 -8 -8Z' fill={colors.cautionWash} />
      <Path
        d='M10 24q7 -4 14.7 0t14.7 0t14.6 0t14.7 0t14.6 0t14.7 0'
        {...line}
        stroke={colors.caution}
        strokeWidth={1}
      />
      <Path d='M60 52l3 2M82 58l3 -2M68 70l3 -2M84 80l3 2M60 88l3 2M74 96l3 -2' {...line} stroke={colors.caution} />
      <Path d='M4 12h6v106q0 8 8 8h72q8 0 8 -8V12h6' {...line} />
      {water !== undefined && (
        <Pipe d='M22 3V44l22 7l-22 7l22 7l-22 7l22 7l-22 7l26 8V3' on={water} color={colors.water} />
      )}
      <Element x={36} y={113} on={heating} />
    </G>
  )
}

const SHAPES = { column: Column, pot: Pot, tun: Tun }
const BOTH_SHUT = { A: false, B: false }

/**
 * The `equipment`, with a line from each of its `probes` to the right edge. `outlets` says which of valves A and B are
 * fitted and whether they are open, and `water` is undefined where the cooling has no valve.
 */
function StillDrawing({ equipment = 'column', probes = [], outlets = BOTH_SHUT, ...state }) {
  const Shape = SHAPES[equipment]
  const rows = DRAWING_ROWS[equipment]

  return (
    <Svg aria-hidden width='100%' height='100%' viewBox={`0 0 ${DRAWING_WIDTH} ${heightOf(rows)}`}>
      <Shape outlets={outlets} {...state} />
      {rows.map(({ name, height, x }, index) => {
        const y = heightOf(rows.slice(0, index)) + height / 2
        return (
          probes.includes(name) && (
            <G key={name}>
              <Path d={`M${x} ${y}H${DRAWING_WIDTH}`} stroke={colors.quiet} strokeDasharray='2 3' />
              <Circle cx={x} cy={y} r={3} fill={colors.ink} />
            </G>
          )
        )
      })}
    </Svg>
  )
}

export default memo(StillDrawing)
