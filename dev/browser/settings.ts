import { z } from 'zod'

import { connectApi } from '@/api/client'

const settingsSchema = z.object({
  apiUrl: z.string(),
  basemapUrl: z.string().nullish(),
  simulated: z.boolean(),
})

const load = async () => {
  const response = await fetch('/preview.json')
  const settings = settingsSchema.parse(await response.json())
  connectApi(settings.apiUrl)
  return settings
}

/** Read at run time, so that one export serves any server. */
export const previewSettings = load()
