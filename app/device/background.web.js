// A hidden tab runs on by itself, and a page can do nothing about a device that sleeps.
export const support = 'browser'
export const hold = async () => false
export const release = () => {}
