/** A phone app has no tab: see the web twin. */
export const followInTab = () => () => {}
