import { Fragment } from 'react'
import Tappable from './Tappable'

// Gesture-handler would add itself and Reanimated, a third more, to the page's first download.
export const GestureRoot = Fragment
export const LongPressable = Tappable
