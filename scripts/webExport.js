import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs'
import { readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'
import zlib from 'node:zlib'
import { digestOf, filesUnder, holds, inTemporaryFolder } from './files.js'
import { expo, ROOT } from './run.js'

export const WEB_DIR = path.resolve(process.env.WEB_DIR || path.join(ROOT, 'dist', 'web'))

const SOURCES = [
  'App.js',
  'index.js',
  'app',
  'app.json',
  'assets',
  'babel.config.cjs',
  'metro.config.cjs',
  'package-lock.json',
  'protocol',
  'public',
  'scripts/webExport.js',
]
const STAMP = '.sources'
const COMPRESSIBLE = /\.(css|html|ico|js|json|svg|ttf|webmanifest)$/
const FAST = process.env.FAST === '1'

function digestOfSources() {
  const files = SOURCES.flatMap(source => filesUnder(path.join(ROOT, source))).filter(file => !/test\.js$/.test(file))
  return digestOf([String(FAST), ...files.flatMap(file => [path.relative(ROOT, file), readFileSync(file)])])
}

async function compressBeside(file) {
  const bytes = await readFile(file)
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: FAST ? 2 : 11 }
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, { params }))
  await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: FAST ? 1 : 9 }))
}

/** Adds to an export the service worker that stores all its files. */
export async function writeServiceWorker(folder) {
  // Imported late, since the start script loads this file before anything is installed.
  const [{ build }, { getManifest }] = await Promise.all([import('esbuild'), import('workbox-build')])
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json', '**/*.{br,gz}'],
    // These have their content's hash in their names, so the copy that the page has just fetched will do. Not so for
    // a sound, which the page fetches as a byte range: Firefox hands the worker that answer, and it cannot be stored.
    dontCacheBustURLsMatching: /^(_expo|assets)\/(?!.*\.wav$)/,
    maximumFileSizeToCacheInBytes: 10e6,
  })
  if (warnings.length > 0) throw new Error(warnings.join('\n'))
  await build({
    entryPoints: [path.join(ROOT, 'app', 'serviceWorker.js')],
    outfile: path.join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    define: { 'self.__WB_MANIFEST': JSON.stringify(manifestEntries), 'process.env.NODE_ENV': '"production"' },
  })
}

/** Exports the web interface to WEB_DIR, unless the export there was made from these very sources. */
export async function exportWeb() {
  const digest = digestOfSources()
  if (holds(path.join(WEB_DIR, STAMP), digest)) return
  if (existsSync(WEB_DIR) && readdirSync(WEB_DIR).length > 0 && !existsSync(path.join(WEB_DIR, STAMP))) {
    throw new Error(`${WEB_DIR} holds files that this build did not write. Empty it, or set WEB_DIR to another folder.`)
  }

  console.log('Building the web interface, which takes a minute or two the first time.')
  mkdirSync(path.dirname(WEB_DIR), { recursive: true })
  // Built beside its place and renamed, so that a failed build leaves the last good one.
  await inTemporaryFolder(async folder => {
    const fresh = path.join(folder, 'fresh')
    await expo(['export', '--platform', 'web', '--output-dir', fresh])
    await writeServiceWorker(fresh)
    const compressible = filesUnder(fresh).filter(file => COMPRESSIBLE.test(file))
    await Promise.all(compressible.map(compressBeside))
    writeFileSync(path.join(fresh, STAMP), digest)
    if (existsSync(WEB_DIR)) renameSync(WEB_DIR, path.join(folder, 'old'))
    renameSync(fresh, WEB_DIR)
  }, path.dirname(WEB_DIR))
}
