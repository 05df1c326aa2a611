export const query = (pattern, options = {}) => ({
  pattern,
  regex: false,
  caseSensitive: false,
  wholeWord: false,
  ...options,
});
