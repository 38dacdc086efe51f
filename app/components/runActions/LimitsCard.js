import BellOutlineIcon from '@mdi/svg/svg/bell-outline.svg'
import BottleTonicOutlineIcon from '@mdi/svg/svg/bottle-tonic-outline.svg'
import ThermometerChevronUpIcon from '@mdi/svg/svg/thermometer-chevron-up.svg'
import { useState } from 'react'
import { View } from 'react-native'
import { formatDelta, formatTemperature, formatVolume } from '../../../protocol/wording/format'
import { capitalised, listed } from '../../../protocol/wording/names'
import { listActions } from '../../domain/runActions'
import { useSnapshot } from '../../hooks/storeQueries'
import Card from '../core/Card'
import ListRow from '../core/ListRow'
import Sheet from '../core/Sheet'
import { AlertForm, CutoffForm, describeAlert, JarSizeForm } from './limitForms'

function describeCutoff({ cutoff }) {
  if (!cutoff) return 'Off'
  const { deltaC, boilerC, reopen } = cutoff
  const limits = [
    deltaC && `at a drift of ${formatDelta(deltaC)}`,
    boilerC && `at ${formatTemperature(boilerC)} in the boiler`,
  ]
  return capitalised(listed(limits.filter(Boolean), 'or')) + (reopen && deltaC ? '; reopens' : '')
}

const LIMITS = {
  cutoff: { label: 'Shut on drift', icon: ThermometerChevronUpIcon, Form: CutoffForm, describe: describeCutoff },
  jarSize: {
    label: 'Jar size',
    icon: BottleTonicOutlineIcon,
    Form: JarSizeForm,
    describe: ({ run }) => (run?.jarMl ? `Waits for you at ${formatVolume(run.jarMl)}` : 'Not given'),
  },
  alerts: {
    label: 'Tell me when',
    icon: BellOutlineIcon,
    Form: AlertForm,
    describe: ({ alerts }) => alerts.map(describeAlert).join('\n') || 'No temperature is set',
  },
}

/** Those of the named limits that the controller can watch for the user, each opening its form. */
export default function LimitsCard({ controllerId, names, children }) {
  const rows = useSnapshot(controllerId, snapshot =>
    listActions(names, snapshot).map(action => ({ ...action, detail: LIMITS[action.name].describe(snapshot.status) })),
  )
  const [openName, setOpenName] = useState(null)
  const close = () => setOpenName(null)
  if (openName && !rows.some(({ name }) => name === openName)) close()
  if (rows.length === 0 && !children) return null

  const open = LIMITS[openName]
  return (
    <Card dense>
      <View>
        {rows.map(({ name, ...row }) => (
          <ListRow
            key={name}
            icon={LIMITS[name].icon}
            label={LIMITS[name].label}
            onPress={() => setOpenName(name)}
            {...row}
          />
        ))}
        {children}
      </View>
      {open && (
        <Sheet title={open.label} onClose={close}>
          <open.Form controllerId={controllerId} onDone={close} />
        </Sheet>
      )}
    </Card>
  )
}
