import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'

import { DevelopmentApp } from './DevelopmentApp'

registerRootComponent(DevelopmentApp)
