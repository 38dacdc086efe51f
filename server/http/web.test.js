import assert from 'node:assert/strict'
import { once } from 'node:events'
import fs from 'node:fs'
import http from 'node:http'
import path from 'node:path'
import { buffer } from 'node:stream/consumers'
import { test } from 'node:test'
import zlib from 'node:zlib'
import { pairUp } from '../testing/client.js'
import { newFolder, serve } from '../testing/processes.js'

const scriptOf = digit => `/_expo/static/js/web/index-${digit.repeat(32)}.js`
const SCRIPT = scriptOf('a')
const PICTURE = `/assets/assets/icon.${'b'.repeat(32)}@2x.png`

function writeExport(webDir, files) {
  fs.rmSync(webDir, { recursive: true, force: true })
  for (const [name, text] of Object.entries(files)) {
    const file = path.join(webDir, name)
    fs.mkdirSync(path.dirname(file), { recursive: true })
    fs.writeFileSync(file, text)
    fs.writeFileSync(`${file}.br`, zlib.brotliCompressSync(text))
    fs.writeFileSync(`${file}.gz`, zlib.gzipSync(text))
  }
}

async function site(t, files = { 'index.html': 'the page', [SCRIPT]: 'the script', [PICTURE]: 'a picture' }) {
  const webDir = path.join(newFolder(), 'web')
  writeExport(webDir, files)
  const { url, port } = await serve(t, { webDir })
  // Not fetch, which would tidy the path and undo the compression.
  async function get(address, headers, method) {
    const request = http.request({ host: '127.0.0.1', port, path: address, headers, method, agent: false })
    const [response] = await once(request.end(), 'response')
    const bytes = await buffer(response)
    return { status: response.statusCode, headers: response.headers, bytes, text: String(bytes) }
  }
  return { url, webDir, get }
}

test("each of the app's addresses gives the page, which is checked on every load", async t => {
  const { get } = await site(t)
  for (const address of ['/', '/controllers/A1B2C3D4E5F6/manual', '/add?from=1.2']) {
    const { status, text, headers } = await get(address)
    assert.deepEqual([status, text, headers['cache-control']], [200, 'the page', 'no-cache'])
    assert.equal((await get(address, { 'If-None-Match': headers.etag })).status, 304)
  }
})

test('hashed files are compressed as the browser asks, and cached for good', async t => {
  const { get } = await site(t)
  const brotli = await get(SCRIPT, { 'Accept-Encoding': 'gzip, br' })
  assert.equal(String(zlib.brotliDecompressSync(brotli.bytes)), 'the script')
  assert.deepEqual([brotli.headers['content-type'], brotli.headers.vary], ['text/javascript', 'Accept-Encoding'])
  assert.equal(String(zlib.gunzipSync((await get(SCRIPT, { 'Accept-Encoding': 'gzip' })).bytes)), 'the script')
  for (const file of [SCRIPT, PICTURE]) assert.match((await get(file)).headers['cache-control'], /immutable/)
})

test('the service worker and the manifest have their types, and like all unhashed files are never stale', async t => {
  const types = {
    '/sw.js': 'text/javascript',
    '/manifest.webmanifest': 'application/manifest+json',
    '/manifest.json': 'application/json',
    '/icon-512.png': 'image/png',
  }
  const { get } = await site(t, types)
  for (const [address, type] of Object.entries(types)) {
    const { headers } = await get(address, { 'Accept-Encoding': 'br' })
    assert.deepEqual([headers['content-type'], headers['cache-control']], [type, 'no-cache'], address)
    assert.match(headers['content-security-policy'], /manifest-src 'self'; worker-src 'self'/)
  }
})

test('a missing file is a 404 that is not cached', async t => {
  const { get } = await site(t)
  for (const address of [scriptOf('c'), PICTURE.replace('icon', 'gone'), '/favicon.ico', '/assets/folder']) {
    const { status, headers } = await get(address)
    assert.deepEqual([status, headers['cache-control']], [404, 'no-store'], address)
  }
})

test('a new export shows on the next load', async t => {
  const { get, webDir } = await site(t)
  const before = await get('/')
  writeExport(webDir, { 'index.html': 'the next page', [scriptOf('d')]: 'the next script' })
  assert.equal((await get('/', { 'If-None-Match': before.headers.etag })).text, 'the next page')
  assert.equal((await get(scriptOf('d'))).text, 'the next script')
})

test('the page runs only its own scripts, cannot be framed, and works on plain http', async t => {
  const { headers } = await (await site(t)).get('/')
  const policy = headers['content-security-policy'].split('; ')
  for (const rule of ["default-src 'none'", "script-src 'self'", "connect-src 'self'", "frame-ancestors 'none'"]) {
    assert.ok(policy.includes(rule), rule)
  }
  assert.ok(!policy.includes('upgrade-insecure-requests'))
  assert.deepEqual([headers['x-frame-options'], headers['set-cookie']], ['DENY', undefined])
})

test('odd requests reach nothing outside the export, and crash nothing', async t => {
  const { get, webDir } = await site(t)
  fs.writeFileSync(path.join(webDir, '..', 'outside.txt'), 'private')
  for (const address of ['/../outside.txt', '/%2e%2e/outside.txt', '/..%2foutside.txt', '/%00.txt', '/%.txt']) {
    assert.equal((await get(address)).status, 404, address)
  }
  assert.equal((await get('/', {}, 'POST')).status, 405)
  assert.equal((await get(SCRIPT, { Range: 'bytes=4-6' })).text, 'scr')
  await assert.rejects(get(SCRIPT, { Range: 'bytes=6-2' }))
  assert.equal((await get('/healthz')).text, '{"status":"ok"}\n')
})

test('a page from another origin may read the health check, and nothing else', async t => {
  const { get } = await site(t)
  assert.equal((await get('/healthz')).headers['access-control-allow-origin'], '*')
  assert.equal((await get('/')).headers['access-control-allow-origin'], undefined)
})

test('with no export it says how to build one, and relays all the same', async t => {
  const { get, url } = await site(t, {})
  const { status, text } = await get('/')
  assert.deepEqual([status, /npm run build/.test(text)], [503, true])
  assert.equal((await pairUp(t, url)).phone.answer.op, 'paired')
})
