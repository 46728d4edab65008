import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'

import { ReleaseApp } from '@/ReleaseApp'

registerRootComponent(ReleaseApp)
