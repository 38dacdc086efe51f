import { CONFIG_FILE } from './config.js'

export const USER = 'distillation'
export const CONTROLLER_UNIT = 'distillation-controller-still'
export const SERVER_UNIT = 'distillation-controller-server'

const NOTICE = '# Written by "distillation-controller setup", which replaces it when it runs again.'
const BOOT_START = '# distillation-controller: start. Set-up replaces these lines.'
const BOOT_END = '# distillation-controller: end'

export const runsOwnServer = ({ server }) => ['127.0.0.1', 'localhost'].includes(new URL(server).hostname)
export const portOf = ({ server }) => new URL(server).port || '80'

/** The lines for the firmware's config.txt. A `gpio=` line takes effect some seconds before the kernel starts. */
export function bootLines({ oneWire, outputs, leak, barometer }) {
  const lines = ['[all]', 'dtparam=watchdog=on']
  if (barometer) lines.push('dtparam=i2c_arm=on', `dtoverlay=i2c-sensor,bmp280,addr=${barometer}`)
  lines.push(`dtoverlay=w1-gpio,gpiopin=${oneWire.gpio}`)
  for (const [name, { gpio, activeLow }] of Object.entries(outputs)) {
    lines.push(`gpio=${gpio}=op,${activeLow ? 'dh' : 'dl'}`)
    lines.push(`dtoverlay=gpio-led,gpio=${gpio},label=${name},active_low=${activeLow ? 1 : 0}`)
  }
  if (leak) lines.push(`gpio=${leak.gpio}=ip,${leak.activeLow ? 'pu' : 'pd'}`)
  return lines
}

/** config.txt with our lines in it once. Another 1-Wire bus is switched off, since the driver reads only the first. */
export function updateBootConfig(text, hardware) {
  const section = [BOOT_START, ...bootLines(hardware), BOOT_END].join('\n')
  const earlierSection = new RegExp(`${BOOT_START}.*?${BOOT_END}`, 's')
  const withoutBus = text.replace(/^dtoverlay=w1-gpio/gm, '#$&')
  return earlierSection.test(text) ? withoutBus.replace(earlierSection, section) : `${withoutBus}\n${section}\n`
}

const letWrite = (group, target) => `RUN+="/bin/chgrp -R ${group} ${target}", RUN+="/bin/chmod -R g=u ${target}"`

function udevRules({ outputs }) {
  const outputRule = name => `ACTION=="add|change", SUBSYSTEM=="leds", KERNEL=="${name}", ${letWrite(USER, '/sys%p')}\n`
  return `
# A trigger's files appear only once it is chosen, which sends "change".
${Object.keys(outputs).map(outputRule).join('')}
# This file appears with the first probe.
ACTION=="add", SUBSYSTEM=="w1", KERNEL=="28-*", ${letWrite(USER, '/sys%p/../therm_bulk_read')}

# For the leak sensor. Raspberry Pi OS gives pins to this group.
ACTION=="add", SUBSYSTEM=="gpio", KERNEL=="gpiochip*", ${letWrite('gpio', '/sys/class/gpio/export')}
`
}

/** One argument of a unit's command line. */
const unitArgument = text => JSON.stringify(text).replace(/[%$]/g, '$&$&')

const controllerUnit = command => `
[Unit]
Description=Distillation Controller
# It does not wait for the network: a hot still needs its cooling water either way.
StartLimitIntervalSec=0

[Service]
Type=notify
NotifyAccess=all
# At boot, udev is still loading the pins' drivers and setting their permissions.
ExecStartPre=-udevadm settle --timeout=30
ExecStart=${command} controller --config ${CONFIG_FILE}
Environment=DATA_DIR=/var/lib/${CONTROLLER_UNIT}
StateDirectory=${CONTROLLER_UNIT}
StateDirectoryMode=0700
Restart=always
RestartSec=2
WatchdogSec=20
WatchdogSignal=SIGKILL
Nice=-5
OOMScoreAdjust=-500
User=${USER}
SupplementaryGroups=gpio
NoNewPrivileges=yes
ProtectSystem=strict
ProtectHome=yes
PrivateTmp=yes

[Install]
WantedBy=multi-user.target
`

const serverUnit = (command, port) => `
[Unit]
Description=Distillation Controller server for the home network
After=network.target
StartLimitIntervalSec=0

[Service]
ExecStart=${command} server --lan
Environment=PORT=${port} DATA_DIR=/var/lib/${SERVER_UNIT}
StateDirectory=${SERVER_UNIT}
StateDirectoryMode=0700
Restart=always
RestartSec=2
# Not the controller's user, so it cannot work the outputs.
DynamicUser=yes
ProtectHome=yes

[Install]
WantedBy=multi-user.target
`

const HARDWARE_WATCHDOG = `
[Manager]
# A hung kernel times nothing, so the Pi then resets itself.
RuntimeWatchdogSec=14
`

/** The permission and service files, as texts by path. `program` is the command line that starts this program. */
export function systemFiles(config, program) {
  const command = program.map(unitArgument).join(' ')
  const files = {
    '/etc/modules-load.d/distillation-controller.conf': 'ledtrig-pattern\n',
    '/etc/sysusers.d/distillation-controller.conf': `u ${USER} - "Distillation Controller"\ng gpio -\n`,
    '/etc/udev/rules.d/99-distillation-controller.rules': udevRules(config.hardware),
    '/etc/systemd/system.conf.d/distillation-controller.conf': HARDWARE_WATCHDOG,
    [`/etc/systemd/system/${CONTROLLER_UNIT}.service`]: controllerUnit(command),
  }
  if (runsOwnServer(config)) files[`/etc/systemd/system/${SERVER_UNIT}.service`] = serverUnit(command, portOf(config))
  return Object.fromEntries(Object.entries(files).map(([file, text]) => [file, `${NOTICE}\n${text}`]))
}
