import assert from 'node:assert/strict'
import test from 'node:test'
import { createNotices } from './notices.js'

test('dismissing a key takes the banners below it, and leaves those that only begin the same', () => {
  const notices = createNotices()
  const keys = () => notices.get().banners.map(({ key }) => key)
  for (const key of ['a/ending/7', 'a/ending/70', 'a/offline', 'ab/offline']) notices.showBanner({ key, tone: 'info' })

  notices.dismiss('a/ending/7')
  assert.deepEqual(keys(), ['a/ending/70', 'a/offline', 'ab/offline'])
  notices.dismiss('a')
  assert.deepEqual(keys(), ['ab/offline'])
})
