// A phone app has no other tabs, and netinfo hears of every change there by itself.
const never = () => () => {}

export const onOtherTabWrite = never
export const onNetworkHint = never
