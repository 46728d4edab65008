import type { UserProfile } from '@halfpast/contract/accounts'
import { type ReactNode, useDeferredValue, useState } from 'react'

import { SignIn } from '@/components/account/SignIn'
import { Welcome } from '@/components/account/Welcome'
import { Loaded } from '@/components/kit/Loaded'
import { Screen } from '@/components/kit/Screen'
import { usePasskeys } from '@/hooks/account/usePasskeys'
import { useProfile } from '@/hooks/account/useProfile'

interface Props {
  /** Shown until the screen itself is. */
  header: ReactNode
  children: (profile: UserProfile) => ReactNode
}

/** Shows Sign-in in place of a screen that needs an account, so signing in leads straight back. */
export const AccountGate = ({ children, header }: Props) => {
  const passkeys = usePasskeys()
  const query = useProfile()
  const profile = query.data
  const showsSignIn = useDeferredValue(query.signedOut) && query.signedOut
  const unnamed = profile?.displayName === null

  const [newUserId, setNewUserId] = useState<string | null>(null)
  if (unnamed && newUserId !== profile.userId) setNewUserId(profile.userId)
  const offering = profile?.userId === newUserId && !profile.hasPasskey && passkeys !== null

  if (profile && !unnamed && !offering) return children(profile)
  return (
    <Screen header={header}>
      {showsSignIn ? (
        <SignIn />
      ) : (
        <Loaded query={query}>
          {(loaded) => (
            <Welcome
              onSkip={() => setNewUserId(null)}
              profile={loaded}
            />
          )}
        </Loaded>
      )}
    </Screen>
  )
}
