// The web has no use for gesture-handler: see Holdable.web.js.
export { Fragment as default } from 'react'
