const ERRANDS = {
  parent: () => process.ppid,
  fail: () => Promise.reject(new Error('No', { cause: 'why' })),
  die: () => process.kill(process.pid, 'SIGKILL'),
  hang: () => new Promise(() => {}),
}

export default (errand: keyof typeof ERRANDS) => ERRANDS[errand]()
