import { useQuery } from '@tanstack/react-query'
import { isRunning } from '../../../protocol/states'
import { useServices } from '../../context/ServicesContext'
import useLive from '../../hooks/useLive'
import ConfirmSheet from '../core/ConfirmSheet'

function warningOf({ stopWaiting, status }) {
  if (stopWaiting) return ' Its emergency stop has not been delivered, and then never will be.'
  return status && isRunning(status.state) ? ' Its run goes on, and you will get none of its alarms.' : ''
}

export default function RemoveSheet({ controller, onClose }) {
  const { fleet, archive, notices } = useServices()
  const warning = useLive(controller.id, warningOf)
  const { data: count } = useQuery({
    queryKey: ['run count', controller.id],
    queryFn: () => archive.countRuns(controller.id),
    gcTime: 0,
  })
  const runs = count === 1 ? '1 stored run' : `${count ?? 'all'} stored runs`
  const remove = () =>
    fleet.remove(controller.id).catch(() => notices.toast('Its pairing token could not be deleted from this device.'))

  return (
    <ConfirmSheet title={`Remove ${controller.name}?`} confirmLabel='Remove' onConfirm={remove} onClose={onClose}>
      {`This deletes its pairing, its settings and ${runs} from this device, for good.${warning}`}
    </ConfirmSheet>
  )
}
