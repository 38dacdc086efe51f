import { getStateFromPath } from '@react-navigation/native'
import { takeFragments } from './addressBar'
import { offerPairingLink } from './pairingLink'

takeFragments(offerPairingLink)

const ofController = tail => ({
  path: `controllers/:controllerId${tail}`,
  parse: { controllerId: id => id.toUpperCase() },
})

/** Each screen's address. */
export default {
  prefixes: ['distillation-controller://'],
  config: {
    initialRouteName: 'Controllers',
    screens: {
      Controllers: '',
      AddController: 'add',
      Dashboard: ofController(''),
      StartRun: ofController('/start'),
      EditProgram: ofController('/program'),
      Manual: ofController('/manual'),
      Calibration: ofController('/calibration'),
      Data: ofController('/data'),
      Settings: ofController('/settings'),
    },
  },

  /** Puts the Dashboard under a controller's other screens, so that Back works after a reload. */
  getStateFromPath(link, config) {
    const [path, fragment] = link.split('#')
    if (fragment) offerPairingLink(`/${link}`)
    const state = getStateFromPath(path, config)
    const { name, params } = state?.routes.at(-1) ?? {}
    if (!params?.controllerId || name === 'Dashboard') return state
    const [list, screen] = state.routes
    const dashboard = { name: 'Dashboard', params: { controllerId: params.controllerId } }
    return { index: 2, routes: [list, dashboard, screen] }
  },
}
