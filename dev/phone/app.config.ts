import 'tsx/cjs'
import { halfpastConfig } from '../../app/app.config'

export default { ...halfpastConfig('../../app/src/assets'), experiments: { reactCompiler: true } }
