export const BREAKAGES = []
