/** A phone app is installed, updated and given lasting storage by its system: see the web twin. */
export const startWebApp = () => () => {}
