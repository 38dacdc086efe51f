import assert from 'node:assert/strict'
import { execFileSync, spawnSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { fileURLToPath } from 'node:url'
import { join, pairUp, stopGetsThrough } from '../server/testing/client.js'
import { cli, failure, newFolder, relayProcess } from '../server/testing/processes.js'
import { hello, OTHER_ID } from '../server/testing/samples.js'

const PAGE = fileURLToPath(new URL('../docs/hosting.md', import.meta.url))

const asUser = uid => ['setpriv', `--reuid=${uid}`, `--regid=${uid}`, '--clear-groups']

function othersCanRunThis() {
  const [program, ...args] = asUser(61001)
  return spawnSync(program, [...args, process.execPath, '--check', fileURLToPath(import.meta.url)]).status === 0
}

/** A state folder as systemd makes it for a service with a user of its own. */
function stateFolderOf(uid) {
  const folder = newFolder()
  fs.chmodSync(path.dirname(folder), 0o711)
  fs.chownSync(folder, uid, uid)
  return folder
}

/** Runs the steps that the page gives under that comment. The test stops and starts the server itself. */
function follow(comment, { DATA_DIR }, home) {
  const [, steps] = new RegExp(`# ${comment}\\n([^\`]+)`).exec(fs.readFileSync(PAGE, 'utf8'))
  const script = steps
    .replace(/^systemctl .*/gm, '')
    .replace('/root', home)
    .replace('/var/lib/distillation-controller', DATA_DIR)
  execFileSync('sh', ['-ec', script])
}

const skip = !othersCanRunThis() && 'needs root, and a checkout that other users can read'

test("the page's steps move a server's pairings to a service with another user", { skip }, async t => {
  const home = newFolder()
  const before = { DATA_DIR: stateFolderOf(61001) }
  const first = await relayProcess(t, before, asUser(61001))
  const { phone } = await pairUp(t, first.url)
  await first.kill('SIGTERM')
  follow('Back up', before, home)

  const after = { DATA_DIR: stateFolderOf(61002) }
  const fresh = await relayProcess(t, after, asUser(61002))
  await fresh.kill('SIGTERM')
  execFileSync('tar', ['-xf', path.join(home, 'pairings.tar')], { cwd: after.DATA_DIR })
  assert.match(await failure(t, ['server'], after, asUser(61002)), /pairings\.mdb.*chown/)

  follow('Restore', after, home)
  assert.equal(await cli(t, ['allow', OTHER_ID], after).exited, 0)
  const { url } = await relayProcess(t, { ...after, NEW_CONTROLLERS: 'allowed' }, asUser(61002))
  await stopGetsThrough({ controller: await join(t, url, hello()), phone: await join(t, url, phone.auth) }, 's')
  assert.equal((await join(t, url, hello({ id: OTHER_ID }))).answer.op, 'welcome')
})
