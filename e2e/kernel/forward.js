// QEMU runs this for each connection from the guest, which can reach nothing but this port of the loopback.
import net from 'node:net'

const relay = net.connect(Number(process.argv[2]), '127.0.0.1').setNoDelay()
for (const stream of [relay, process.stdin, process.stdout]) stream.on('error', () => process.exit())
relay.on('close', () => process.exit())
process.stdin.pipe(relay).pipe(process.stdout)
