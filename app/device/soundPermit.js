/** A phone app may always play. A web page must wait for a tap: see the web twin. */
export const maySound = () => true

export const onSoundPermitted = () => () => {}
