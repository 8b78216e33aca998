import {readFileSync} from 'node:fs';
import {extname} from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';
import {XMLValidator} from 'fast-xml-parser';

registerDynamicLanguage({kotlin, swift});

function findSourceErrors(language, source) {
  return parse(language, source)
    .root()
    .findAll({rule: {kind: 'ERROR'}})
    .map(node => `syntax error at line ${node.range().start.line + 1}`);
}

function findXmlErrors(source) {
  const result = XMLValidator.validate(source);
  return result === true
    ? []
    : [`${result.err.msg} at line ${result.err.line}`];
}

const CHECKS_BY_EXTENSION = {
  '.kt': source => findSourceErrors('kotlin', source),
  '.swift': source => findSourceErrors('swift', source),
  '.plist': findXmlErrors,
  '.storyboard': findXmlErrors,
  '.xcprivacy': findXmlErrors,
  '.xml': findXmlErrors,
};

export function canCheckSyntax(path) {
  return extname(path) in CHECKS_BY_EXTENSION;
}

export function findSyntaxErrors(path) {
  const findErrors = CHECKS_BY_EXTENSION[extname(path)];
  return findErrors(readFileSync(path, 'utf8')).map(
    error => `${path}: ${error}`,
  );
}
