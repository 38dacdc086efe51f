import { memo } from 'react'
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg'
import { colors, fonts } from '../../style/tokens'

const SHUT = { takeoff: false, heads: false, cooling: false }
const JAR_X = { A: 20, B: 62 }
const BRANCH_X = { heads: 20, takeoff: 62 }
const PROBE_X = 122
// Five even bands, one for each row of temperatures beside the drawing.
const PROBE_YS = [32, 96, 160, 224, 288]

const outline = { stroke: colors.ink, strokeWidth: 2, strokeLinejoin: 'round', strokeLinecap: 'round' }
const lettering = { fontFamily: fonts.text, fontSize: 11, fill: colors.ink, textAnchor: 'middle' }

// Shape as well as colour: a flowing pipe is thick and an open valve is filled.
const pipe = (d, color) => (
  <Path d={d} {...outline} fill='none' stroke={color ?? colors.quiet} strokeWidth={color ? 5 : 1.5} />
)
const valve = (x, y, turn, color) => (
  <Path
    d='M-7 -8H7L-7 8H7Z'
    transform={`translate(${x} ${y}) rotate(${turn})`}
    {...outline}
    fill={color ?? colors.page}
  />
)

/** The still above the mash tun. With `probes`, a line leads from each probe to the right edge. */
function StillDrawing({ valves = SHUT, outlets = { heads: 'A', takeoff: 'B' }, heating, mashing, probes }) {
  const flow = name => (valves[name] ? colors.accent : undefined)
  // The two share a stretch of pipe, where the flowing one must lie on top.
  const branches = Object.entries(BRANCH_X).sort(([a], [b]) => Boolean(valves[a]) - Boolean(valves[b]))
  const water = valves.cooling ? colors.water : undefined
  const element = on => ({
    ...outline,
    fill: 'none',
    stroke: on ? colors.ember : colors.quiet,
    strokeWidth: on ? 4 : 1.5,
  })

  return (
    <Svg aria-hidden width='100%' height='100%' viewBox='0 0 160 320' preserveAspectRatio='xMaxYMid meet'>
      {pipe('M8 58H106', water)}
      {valve(41, 58, 90, water)}
      <Text x={41} y={43} {...lettering}>
        water
      </Text>

      {branches.map(([name, x]) => (
        <G key={name}>
          {pipe(`M106 96H${x}V132L${JAR_X[outlets[name]]} 148V158`, flow(name))}
          {valve(x, 118, 0, flow(name))}
          <Text x={x} y={88} {...lettering}>
            {name === 'heads' ? 'heads' : 'take-off'}
          </Text>
        </G>
      ))}
      {Object.entries(JAR_X).map(([outlet, x]) => {
        const filling = Object.keys(BRANCH_X).some(name => valves[name] && outlets[name] === outlet)
        return (
          <G key={outlet}>
            <Path
              d={`M${x - 7} 160v5l-7 5v22h28v-22l-7 -5v-5`}
              {...outline}
              fill={filling ? colors.accent : colors.page}
            />
            <Text x={x} y={186} {...lettering} fontFamily={fonts.bold} fontSize={16}>
              {outlet}
            </Text>
          </G>
        )
      })}

      <Path d='M117 42V14h10V42' {...outline} fill={colors.page} />
      <Rect x={112} y={104} width={20} height={96} {...outline} fill={colors.page} />
      <Rect x={106} y={42} width={32} height={44} rx={5} {...outline} fill={colors.page} />
      <Path d='M112 52l20 5l-20 5l20 5l-20 5l20 5' {...outline} fill='none' stroke={water ?? colors.quiet} />
      <Rect x={106} y={86} width={32} height={20} rx={3} {...outline} fill={colors.page} />
      <Path
        d='M112 196q-22 4 -24 20v32q0 6 6 6h50q6 0 6 -6v-32q-2 -16 -18 -20Z'
        {...outline}
        fill={colors.accentWash}
      />
      <Path d='M98 243l7 -6l7 6l7 -6l7 6l7 -6l7 6' {...element(heating && !mashing)} />
      <Path d='M88 270h62M92 270v38q0 6 6 6h42q6 0 6 -6v-38' {...outline} fill={colors.cautionWash} />
      <Path d='M101 306l6 -5l6 5l6 -5l6 5l6 -5l6 5' {...element(heating && mashing)} />

      {probes &&
        PROBE_YS.map(y => (
          <G key={y}>
            <Path d={`M${PROBE_X} ${y}H160`} stroke={colors.quiet} strokeDasharray='2 3' />
            <Circle cx={PROBE_X} cy={y} r={3.5} fill={colors.ink} />
          </G>
        ))}
    </Svg>
  )
}

export default memo(StillDrawing)
