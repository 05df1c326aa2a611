/** On phones, a hardware keyboard reaches the app only through the editor page, which handles its chords. */
export function useChords(): void {}
