/** Whether `offset` is between the halves of one character. */
export const splitsPair = (text: string, offset: number) => (text.codePointAt(offset - 1) ?? 0) > 0xffff;
