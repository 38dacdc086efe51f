import fs from 'node:fs'
import path from 'node:path'
import { CONFIG_FILE, formatConfig } from '../../cli/setup/config.js'
import { CONTROLLER_UNIT, systemFiles } from '../../cli/setup/systemFiles.js'
import { sysTree } from '../../controller/drivers/pi/testing/sysTree.js'
import { ROOT } from '../../scripts/run.js'
import { newFolder } from '../../server/testing/processes.js'
import { appendArchive } from './debian.js'

const INSTALLED_AT = '/opt/distillation-controller'

// QEMU has no 1-Wire hardware, so plain files take the probes' place.
const INIT = `#!/bin/sh -e
export PATH=/usr/sbin:/usr/bin
mount -t proc proc /proc
mount -t sysfs sysfs /sys
depmod
modprobe -a virtio_net wire i6300esb
mount --bind /probes/sys/bus/w1/devices /sys/bus/w1/devices
busybox ip address add 10.0.2.15/24 dev eth0
busybox ip link set eth0 up
systemctl --root=/ --quiet enable shell ${CONTROLLER_UNIT}
systemctl --root=/ --quiet mask ldconfig serial-getty@ttyAMA0 getty.target systemd-logind
echo 0123456789abcdef0123456789abcdef > /etc/machine-id
exec /usr/lib/systemd/systemd
`

const SHELL_UNIT = `
[Service]
ExecStart=/bin/sh -c 'echo "The shell is ready."; exec sh'
StandardInput=tty
TTYPath=/dev/ttyAMA0

[Install]
WantedBy=multi-user.target
`

/** The program and the packages that it runs on. Native addons are optional packages, and are left out. */
function programFiles() {
  const { packages } = JSON.parse(fs.readFileSync(path.join(ROOT, 'package-lock.json'), 'utf8'))
  const isNeeded = ([folder, { dev, optional, devOptional }]) => folder && !dev && !optional && !devOptional
  const folders = Object.entries(packages).filter(isNeeded)
  return ['package.json', 'cli', 'controller', 'protocol', 'server', ...folders.map(([folder]) => folder)]
}

/** An initramfs of Debian with this program installed, and the files that set-up writes for `config`. */
export function buildImage(debian, config, temperatures) {
  const tree = newFolder()
  for (const file of programFiles()) {
    fs.cpSync(path.join(ROOT, file), path.join(tree, INSTALLED_AT, file), { recursive: true })
  }

  const files = {
    ...systemFiles(config, ['/usr/bin/node', `${INSTALLED_AT}/cli/main.js`]),
    [CONFIG_FILE]: formatConfig(config),
    '/etc/systemd/system/shell.service': SHELL_UNIT,
  }
  for (const [file, text] of Object.entries(files)) {
    fs.mkdirSync(path.join(tree, path.dirname(file)), { recursive: true })
    fs.writeFileSync(path.join(tree, file), text)
  }
  fs.writeFileSync(path.join(tree, 'init'), INIT, { mode: 0o755 })

  const probes = sysTree(path.join(tree, 'probes'))
  probes.addBus()
  for (const [name, serial] of Object.entries(config.hardware.probes)) probes.setProbe(serial, temperatures[name])

  const image = path.join(newFolder(), 'image.cpio')
  fs.copyFileSync(debian.initramfs, image)
  appendArchive(tree, image)
  return image
}
