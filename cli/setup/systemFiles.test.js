import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HARDWARE } from '../../controller/drivers/pi/testing/sysTree.js'
import { bootLines, systemFiles, updateBootConfig } from './systemFiles.js'

const STOCK = 'dtparam=audio=on\ndtoverlay=w1-gpio\n\n[cm4]\notg_mode=1'

test('each pin is held at off, or at dry, from the firmware on', () => {
  const outputs = { heater: { gpio: 17, activeLow: false }, cooling: { gpio: 6, activeLow: true } }
  assert.deepEqual(bootLines({ ...HARDWARE, outputs, barometer: '0x77' }), [
    '[all]',
    'dtparam=watchdog=on',
    'dtparam=i2c_arm=on',
    'dtoverlay=i2c-sensor,bmp280,addr=0x77',
    'dtoverlay=w1-gpio,gpiopin=4',
    'gpio=17=op,dl',
    'dtoverlay=gpio-led,gpio=17,label=heater,active_low=0',
    'gpio=6=op,dh',
    'dtoverlay=gpio-led,gpio=6,label=cooling,active_low=1',
    'gpio=25=ip,pu',
  ])
})

test("the boot file keeps the user's lines, and has ours once", () => {
  const first = `${updateBootConfig(STOCK, HARDWARE)}gpu_mem=16\n`
  assert.equal(updateBootConfig(first, HARDWARE), first)
  const second = updateBootConfig(first, { ...HARDWARE, oneWire: { gpio: 5 }, outputs: {} })
  assert.match(second, /^dtparam=audio=on\n#dtoverlay=w1-gpio\n\n\[cm4]\notg_mode=1\n#.*\n\[all]\n[^]*\ngpu_mem=16\n$/)
  assert.deepEqual(second.match(/^dtoverlay.*/gm), ['dtoverlay=w1-gpio,gpiopin=5'])
})

test('only a Pi that is its own server gets a unit for one, on the port in its address', () => {
  const serverUnit = server =>
    systemFiles({ server, hardware: HARDWARE }, ['/usr/bin/node', '/opt/100% mine/main.js'])[
      '/etc/systemd/system/distillation-controller-server.service'
    ]
  assert.equal(serverUnit('https://still.example.com'), undefined)
  assert.match(serverUnit('http://127.0.0.1:9000'), /"\/opt\/100%% mine\/main.js" server --lan\nEnvironment=PORT=9000 /)
})
