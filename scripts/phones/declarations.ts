import { readFileSync } from 'node:fs'

import ts from 'typescript'

export function read(file: string): string {
  return readFileSync(file, 'utf8')
}

/** The members of a top-level interface or class. */
export function declarationsOf(
  file: string,
  name: string
): readonly (ts.TypeElement | ts.ClassElement)[] {
  const source = ts.createSourceFile(file, read(file), ts.ScriptTarget.Latest, true)
  const declaration = source.statements
    .filter((node) => ts.isInterfaceDeclaration(node) || ts.isClassDeclaration(node))
    .find((node) => node.name?.text === name)
  if (!declaration) throw new Error(`${file} does not declare ${name}`)
  return declaration.members
}

export function membersOf(file: string, name: string): string[] {
  return declarationsOf(file, name)
    .map((member) => member.name?.getText() ?? '')
    .sort()
}
