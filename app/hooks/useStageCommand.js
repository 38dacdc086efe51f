import { isProgramRunning } from '../../protocol/refusals'
import { useSnapshot } from './storeQueries'
import useCommand from './useCommand'

const seenStageOf = ({ status }) =>
  status && isProgramRunning(status) ? { from: status.state, stageId: status.run?.stageId ?? undefined } : {}

/** `useCommand`, tied to the stage of a program that is on the screen, so that the controller refuses it in any other. */
export default function useStageCommand(controllerId, name) {
  return useCommand(controllerId, name, useSnapshot(controllerId, seenStageOf))
}
