export default (cell: Int32Array | 'die') => (cell === 'die' ? process.exit(1) : ++cell[0]!)
