import fs from 'node:fs'
import path from 'node:path'
import sirv from 'sirv'

const CONTENT_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  // react-native-web and expo-font write their styles into the page.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data:",
  "font-src 'self'",
  // Where the browser has no wake lock, a tiny looping video keeps the screen on.
  "media-src 'self' data:",
  "connect-src 'self'",
  "manifest-src 'self'",
  "worker-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ')

const GUARDS = new Map([
  ['Content-Security-Policy', CONTENT_POLICY],
  ['X-Frame-Options', 'DENY'],
  ['X-Content-Type-Options', 'nosniff'],
  ['Referrer-Policy', 'no-referrer'],
  ['Cross-Origin-Resource-Policy', 'same-origin'],
  ['Permissions-Policy', 'camera=(), microphone=(), geolocation=()'],
])

const HASHED_FILE = /[.-][0-9a-f]{16,}(@[\d.]+x)?\.\w+$/

export const NOT_BUILT = 'The web interface is not built. Run "npm run build"; phones and controllers work without it.'

export const isBuilt = webDir => fs.existsSync(path.join(webDir, 'index.html'))

/** Answers plain HTTP: the health check, and the web export with the app's page at each of its addresses. */
export function createWebHandler({ webDir, storeReachable }) {
  const serve = sirv(webDir, {
    // Looks at the disk on each request, so that a new export shows without a restart.
    dev: true,
    single: true,
    ignores: ['\\.\\w+$', '^/(_expo|assets)/'],
    etag: true,
    brotli: true,
    gzip: true,
    setHeaders(response, pathname) {
      if (HASHED_FILE.test(pathname)) response.setHeader('Cache-Control', 'public, max-age=31536000, immutable')
    },
  })

  return (request, response) => {
    response.setHeaders(GUARDS)
    const answer = (status, body, type = 'text/plain; charset=utf-8') =>
      response.writeHead(status, { 'Content-Type': type, 'Cache-Control': 'no-store' }).end(`${body}\n`)

    if (request.method !== 'GET' && request.method !== 'HEAD') {
      response.setHeader('Allow', 'GET, HEAD')
      return answer(405, 'Only GET and HEAD')
    }
    if (request.url.split('?')[0] === '/healthz') {
      // A page asks this before it tries its socket again, and in development it comes from another origin.
      response.setHeader('Access-Control-Allow-Origin', '*')
      // 200 even so: a balancer that dropped every relay would cut the sockets that still work.
      return answer(200, JSON.stringify({ status: storeReachable() ? 'ok' : 'degraded' }), 'application/json')
    }

    // sirv leaves a file's stream unattended, and a rebuild may take the file away under it.
    response.on('pipe', file => {
      file.on('error', () => response.destroy())
      response.on('close', () => file.destroy())
    })
    try {
      serve(request, response, () => (isBuilt(webDir) ? answer(404, 'Not found') : answer(503, NOT_BUILT)))
    } catch {
      // It throws on a byte range that runs backwards, and on a file that has just gone.
      response.destroy()
    }
  }
}
