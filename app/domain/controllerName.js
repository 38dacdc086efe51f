import { z } from 'zod'

const LONGEST = 32

export const controllerName = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .refine(name => [...name].length <= LONGEST, `A name has at most ${LONGEST} characters`)
