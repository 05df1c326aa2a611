import { Tag, tagHighlighter, tags } from '@lezer/highlight';
import { userStyleNames, type UserStyleName } from '@tabbed/core';

const kinds: Partial<Record<UserStyleName, Tag>> = {
  comment: tags.blockComment,
  lineComment: tags.lineComment,
  foldComment: tags.comment,
  number: tags.number,
  operator: tags.operator,
  foldMarker: tags.bracket,
};

/** Each style is a subtag of a standard one, so it has the theme's look unless a definition gives its own. */
export const styleTags = Object.fromEntries(
  userStyleNames.map((name) => [
    name,
    Tag.define(name, kinds[name] ?? (name.startsWith('delimiter') ? tags.string : tags.keyword)),
  ]),
) as Record<UserStyleName, Tag>;

export const classOf = (name: UserStyleName) => `udl-${name}`;

export const importedHighlighter = tagHighlighter(
  userStyleNames.map((name) => ({ tag: styleTags[name], class: classOf(name) })),
);
