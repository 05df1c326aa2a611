/** On phones only the editor page sees a hardware keyboard, so no chord is ever reported. */
export function usePressedChord(_onChord: (chord: string) => void, _onEnter: () => void): void {}
