import { test } from 'vitest'

import { startStack } from '../support/stack'
import { expectAgreement } from './agreement'

const GOODWOOD = '6697'
const data = process.env.REAL_DATA_DIR

test.skipIf(!data)(
  'a schedule gives the times of the recorded board',
  async ({ onTestFinished }) => {
    const real = await startStack({ at: '2026-10-21T14:43:10+10:30', data, feeds: 'recorded' })
    onTestFinished(real.close)
    await expectAgreement(real, GOODWOOD)
  },
)
