import { focusManager, onlineManager } from '@tanstack/react-query'
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'
import { useEffect } from 'react'
import { AppState } from 'react-native'

const noteNetwork = ({ isConnected }: NetworkState) =>
  onlineManager.setOnline(isConnected !== false)

/** Stops polling in the background, and refreshes on return and when the connection comes back. */
export const useQueryWakeUps = () => {
  useEffect(() => {
    const app = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    )
    const network = addNetworkStateListener(noteNetwork)
    // An app that starts offline would otherwise count as online, and miss the reconnection.
    getNetworkStateAsync().then(noteNetwork, () => {})
    return () => {
      app.remove()
      network.remove()
    }
  }, [])
}
