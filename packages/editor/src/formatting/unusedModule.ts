/**
 * The build puts this in place of modules that formatter plugins import but never use with our options:
 * `fs` and `path` (PHP, to find composer.json) and the 3 MB `node-sql-parser`, which is only constructed.
 */
export default { Parser: class {} };
