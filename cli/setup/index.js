import { Command } from 'commander'

export default new Command('setup')
  .description('set up a Raspberry Pi as the controller: probes, pins, services and pairing')
  .option('--root <folder>', "work on the files under a folder in place of this machine's, and run no command", '/')
  .action(async ({ root }) => {
    // Loaded only now, so that the controller and the server do not carry the prompts.
    const { runSetup } = await import('./setup.js')
    await runSetup(root)
  })
