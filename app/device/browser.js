// What only a web page has to mind: see the web twin. A phone app has no tabs, may always play sound, and hears of
// every change of network from netinfo.

const nothingToUndo = () => () => {}

export const onOtherTabWrite = nothingToUndo
export const onNetworkHint = nothingToUndo
export const maySound = () => true
export const onSoundPermitted = nothingToUndo
