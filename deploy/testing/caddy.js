import fs from 'node:fs'
import path from 'node:path'
import { connect, eventually } from '../../server/testing/client.js'
import { freePort, launch, newFolder } from '../../server/testing/processes.js'

export const shipped = name => fs.readFileSync(new URL(`../${name}`, import.meta.url), 'utf8')

/** The shipped Caddyfile on loopback, before the relay on this port, with a certificate from Caddy's own authority. */
export async function startCaddy(t, relayPort) {
  const [port, home] = [await freePort(), newFolder()]
  const onlyLoopback = '{\nadmin off\nskip_install_trust\nauto_https disable_redirects\ndefault_bind 127.0.0.1\n}\n'
  const site = shipped('Caddyfile').replace('still.example.com', `localhost:${port}`).replace(':8080', `:${relayPort}`)
  const config = path.join(home, 'Caddyfile')
  fs.writeFileSync(config, onlyLoopback + site)
  launch(t, 'caddy', ['run', '--config', config], { HOME: home, XDG_DATA_HOME: home, XDG_CONFIG_HOME: home })

  const url = `https://localhost:${port}`
  const caFile = path.join(home, 'caddy/pki/authorities/local/root.crt')
  const tls = () => ({ ca: fs.readFileSync(caFile), family: 4 })
  await eventually(() => connect(t, url, tls()))
  return { url, port, caFile, tls: tls() }
}
