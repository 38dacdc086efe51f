/** The value as the schema reads it, or an error in the schema's own words. */
export function checked(schema, value) {
  const { data, error } = schema.safeParse(value)
  if (error) throw new Error(error.issues[0].message)
  return data
}
