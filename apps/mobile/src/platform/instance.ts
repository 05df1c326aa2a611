/** Resolves once this is the only running copy of the app. A phone never runs two. */
export async function claimInstance(_onWaiting: () => void): Promise<void> {}
