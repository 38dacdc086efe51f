import { existsSync } from 'node:fs'
import { pathToFileURL } from 'node:url'
import { inspect } from 'node:util'
import { z } from 'zod'
import { PARTS } from '../../protocol/equipment.js'
import { checked } from '../checked.js'

const OPEN_WITHIN_S = 20

const method = name => z.custom(value => typeof value === 'function', `its ${name} is not a function`)
const part = z.enum(PARTS, { error: ({ input }) => `${inspect(input)} in its fitted is none of ${PARTS.join(', ')}` })

const contract = z.object(
  {
    fitted: z.array(part, 'its fitted is not a list of names').min(1, 'its fitted is empty'),
    read: method('read'),
    write: method('write'),
    close: method('close'),
    advance: method('advance').optional(),
  },
  'its default export must return {fitted, read, write, close}',
)

async function open(file) {
  if (!existsSync(file)) throw new Error('there is no such file')
  const module = await import(pathToFileURL(file))
  const driver = await checked(method('default export'), module.default)()
  try {
    checked(contract, driver)
    return driver
  } catch (error) {
    // It may have taken hold of the hardware already.
    if (typeof driver?.close === 'function') await driver.close()
    throw error
  }
}

/** Opens the driver that an ES module gives, or rejects with what is wrong with it. */
export async function loadDriver(file) {
  let timer
  const tooLate = new Promise((resolve, reject) => {
    timer = setTimeout(reject, OPEN_WITHIN_S * 1000, new Error(`it did not start within ${OPEN_WITHIN_S} s`))
  })
  try {
    return await Promise.race([open(file), tooLate])
  } catch (cause) {
    throw new Error(`The driver ${file} cannot be used: ${cause?.message ?? cause}`, { cause })
  } finally {
    clearTimeout(timer)
  }
}
