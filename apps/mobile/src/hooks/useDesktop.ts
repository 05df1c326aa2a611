/** Phones need none of what makes the web build an installed app. */
export function useDesktop(): void {}
