// The web interface's service worker. scripts/webExport.js bundles it, with the list of the export's files.
import { clientsClaim } from 'workbox-core'
import { addPlugins, createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching'
import { RangeRequestsPlugin } from 'workbox-range-requests'
import { NavigationRoute, registerRoute } from 'workbox-routing'

const NOT_A_SCREEN = [/^\/healthz/, /^[^?]*\.\w+(\?|$)/]

// Safari asks for a sound by byte ranges, and stays silent if it is given the whole file.
addPlugins([new RangeRequestsPlugin()])
precacheAndRoute(self.__WB_MANIFEST)
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html'), { denylist: NOT_A_SCREEN }))
clientsClaim()

const openTabs = () => self.clients.matchAll({ type: 'window', includeUncontrolled: true })

/** A new version deletes the old one's files as it takes over, and another tab may yet need them. */
async function activateIfAlone(reply) {
  const isAlone = (await openTabs()).length <= 1
  reply.postMessage(isAlone)
  if (isAlone) await self.skipWaiting()
}

/** An open tab is only brought forward: sending it to the address would reload it. */
async function showApp(path = '/') {
  const tabs = await openTabs()
  const tab = tabs.find(({ url }) => new URL(url).pathname === path) ?? tabs[0]
  await (tab ? tab.focus() : self.clients.openWindow(path))
}

self.addEventListener('message', event => {
  if (event.data?.type === 'ACTIVATE_IF_ALONE') event.waitUntil(activateIfAlone(event.ports[0]))
})

self.addEventListener('notificationclick', event => {
  event.notification.close()
  event.waitUntil(showApp(event.notification.data?.path))
})
