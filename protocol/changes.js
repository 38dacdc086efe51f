const isGroup = value => typeof value === 'object' && value !== null

/** Each value that differs between two settings or programs, as `{name, from, to}`. A nested name is `offsets.boiler`. */
export function changesBetween(before, after, prefix = '') {
  const keys = new Set([...Object.keys(before ?? {}), ...Object.keys(after ?? {})])
  return [...keys].flatMap(key => {
    const [from, to] = [before?.[key] ?? null, after?.[key] ?? null]
    if (isGroup(from) || isGroup(to)) return changesBetween(from, to, `${prefix}${key}.`)
    // A flag that is left out is off.
    return (from ?? false) === (to ?? false) ? [] : [{ name: `${prefix}${key}`, from, to }]
  })
}
