import moment from 'moment'
import { END_REASON_NAMES, modeName } from '../../domain/words'

export const startOf = run => moment(run.startedAt).format('D MMM YYYY, HH:mm')

export const titleOf = run => `${modeName(run.mode)}, ${startOf(run)}`

export const outcomeOf = run => END_REASON_NAMES[run.endReason] ?? 'In progress'

export const clockTime = at => moment(at).format('HH:mm:ss')
