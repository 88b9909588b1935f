import {parseSync, types} from '@babel/core';

const GATE_VIEW_PATTERN =
  /\b(visible_notes|unlocked_notes|visible_tags|NOT IN (locked|hidden)_folders)\b/;
// A subquery on the alias `note` inherits the gate of the outer query.
const CORRELATION_PATTERN = /\bnote\.\w+/;
// A table after FROM or JOIN, or at the start of a fragment of a FROM clause.
const TABLE_PATTERN =
  /(?<=\b(?:FROM|JOIN)\s+)\w+|(?<=^.)\w+(?=\s+(?:AS|CROSS|JOIN|LEFT|WHERE)\b)/g;
const VARIABLE_TABLE_PATTERN = /\b(FROM|JOIN)\s+\$\{\w*table/i;
const WRITE_PATTERN = /^.\s*(CREATE|DELETE|INSERT|REPLACE|UPDATE)\b/;
const EXEMPTION_PATTERN = /bypass(es)? the gate/i;

function listStringLiterals(source, node) {
  const literals = [];
  types.traverseFast(node, child => {
    if (types.isStringLiteral(child) || types.isTemplateLiteral(child)) {
      literals.push(source.slice(child.start, child.end));
    }
  });
  return literals;
}

function isUngatedRead(sql, contentTables) {
  if (WRITE_PATTERN.test(sql) && !sql.includes('RETURNING')) {
    return false;
  }
  const tables = sql.match(TABLE_PATTERN) ?? [];
  if (GATE_VIEW_PATTERN.test(sql) || CORRELATION_PATTERN.test(sql)) {
    return tables.includes('notes') || tables.includes('tags');
  }
  return (
    VARIABLE_TABLE_PATTERN.test(sql) ||
    tables.some(table => contentTables.includes(table))
  );
}

function getDeclarationName(statement) {
  const declaration = statement.declaration ?? statement;
  return (declaration.declarations?.[0] ?? declaration).id.name;
}

function isExempt(source, statement) {
  const start = statement.leadingComments?.[0].start ?? statement.start;
  const text = source.slice(start, statement.end).replace(/[\s/*]+/g, ' ');
  return EXEMPTION_PATTERN.test(text);
}

/**
 * Lists the top-level declarations of `source` whose SQL reads `contentTables`
 * around the gate without a comment that says so.
 */
export function findUngatedReads(source, contentTables) {
  const {program} = parseSync(source, {
    configFile: false,
    parserOpts: {plugins: ['jsx']},
  });
  return program.body
    .filter(statement => !isExempt(source, statement))
    .filter(statement =>
      listStringLiterals(source, statement).some(sql =>
        isUngatedRead(sql, contentTables),
      ),
    )
    .map(getDeclarationName);
}
