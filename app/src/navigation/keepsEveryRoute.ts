/** The routes that a link opens have no keys until the first move. */
interface State {
  routes: { name: string; key?: string; state?: State }[]
}

/** Whether every screen and sheet that was open `before` is still open. */
export const keepsEveryRoute = (before: State | undefined, after: State | undefined): boolean =>
  (before?.routes ?? []).every(({ key, name, state }) => {
    const same = after?.routes.find((route) => (key ? route.key === key : route.name === name))
    return same !== undefined && keepsEveryRoute(state, same.state)
  })
