/** A one-probe tun that prints what it is told. Like real hardware, it keeps a timer running until it is closed. */
export default function openTun() {
  const timer = setInterval(() => {}, 1000)
  console.log('driver opened')
  process.on('SIGUSR2', () => Promise.reject(new Error('the sampler died')))

  return {
    fitted: ['mash', 'heater'],
    read: () => ({ mash: 20 }),
    write: ({ heater }) => console.log(`heater ${heater}`),
    close() {
      clearInterval(timer)
      console.log('driver closed')
    },
  }
}
