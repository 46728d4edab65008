import { focusManager, onlineManager } from '@tanstack/react-query'
import { addNetworkStateListener } from 'expo-network'
import { useEffect } from 'react'
import { AppState } from 'react-native'

/** Stops polling in the background, and refreshes on return and when the connection comes back. */
export const useQueryWakeUps = () => {
  useEffect(() => {
    const app = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    )
    const network = addNetworkStateListener(({ isConnected }) =>
      onlineManager.setOnline(isConnected !== false),
    )
    return () => {
      app.remove()
      network.remove()
    }
  }, [])
}
